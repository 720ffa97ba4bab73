import type { Lexicon } from '../lexicon';

export const CELTIC: Lexicon = {
  stems: `Aeron Ailsa Alwen Arran Banna Brannoch Breck Brenna Cadoc Callan Carrick Cashel Collen
    Conall Corran Cullen Darragh Derwen Donnel Dovan Eira Elwy Ennis Fallon Farran Fergal Finnan
    Garrow Garvan Gavell Gwyn Idris Kellan Kenna Kerrin Larne Lennan Lorne Lyr Madoc Maren Merrin
    Morrow Morven Mullen Nairn Nessa Nevin Oran Orrin Rannoch Rhian Ronan Ross Sorcha Tavish Tegan
    Tiernan Torran Tully Varra Wenna`,
  countryStems:
    'Aeron Alwen Arran Bryn Cadwal Corran Derwen Eirwen Gwynn Kerran Lorn Lyon Morven Rhen Tavan Tiern',
  country: '*edd *ach Tir_* *ia *esse',
  province: '*ach Strath* *edd Tir_*',
  commandery: 'Glen_* Strath_* *_Cantref',
  city: 'Caer_* Dun* Dun_* Car*',
  town: 'Kil* Bal* Tre* Rath* *more',
  village: 'Bally* Llan* Clon* Drum* Lis* Glen* Pen* Ros* Auch* *beg *ach *ey',
  mouth: 'Aber* Inver*',
  harbor: 'Porth_* Port_* Kin* Inish*',
  ford: 'Ath* Pont* *_Ford *_Bridge',
  lakeside: 'Loch* Lin*',
  oasis: 'Tober* *_Well',
  mine: 'Wheal_* *_Mine',
  hill: 'Ard* Pen* Bryn_* Craig*',
  forest: 'Derry* Kelli*',
  properNoun: '*',
  qualifiers: 'Upper_* Lower_* Old_* Easter_* Wester_* *_Beg *_Mor *_Cross',
};

export const FRANKISH: Lexicon = {
  stems: `Aigre Ambre Argen Aube Aure Beau Belle Blanche Bran Bress Cassel Cerise Chal Chante Char
    Chaum Clair Cor Corbe Cour Dore Estel Fauve Ferre Fleur Fon Gar Gran Haute Ivre Lan
    Laure Lion Lis Lor Lune Mar Merle Mire Mor Noir Or Perle Pierre Ravel Roche Rose Rouge
    Sable Sauve Sene Sere Sol Tarn Tour Val Vau Verde Vian Vire`,
  countryStems:
    'Aquil Ard Auber Aur Belv Cal Char Cler Estr Lor Mar Mont Orl Sav Tour Val Verm Vir',
  country: '*aine *ence *ennes *onne *ance',
  province: '*ais *ois *agne *ine',
  commandery: '*val *iere *champ',
  city: '*mont *ville *chastel *fort',
  town: '*court *ville *bourg *enay *lieu *ignac',
  village: '*champ *pre *villiers *mesnil *val *ery *elles *croix *moulin *vaux *igny',
  mouth: '*fleur *rive',
  harbor: '*port *havre *enay-sur-Mer *mer',
  ford: '*pont *rive Pont-*enay',
  lakeside: '*lac *enay-le-Lac',
  oasis: '*fontaine *puits',
  mine: '*forge *enay-les-Mines',
  hill: '*mont *roc *puy',
  forest: '*bois *breuil *chene',
  properNoun: '*onne *elle *ance *ise',
  qualifiers: 'Petit_* Grand_* Haut_* Vieux_* *-le-Bas *-le-Haut *-le-Neuf *-en-Val',
};

export const LATIN: Lexicon = {
  stems: `Alb Alt Amar Aquil Ard Arg Aur Bell Bren Cal Cam Car Cass Cast Cel Cerv Clar Cor Corv
    Dor Falc Faus Ferr Fior Flav Gal Gemm Lar Laur Lav Liv Luc Lun Mar Mer Mir Mont Nerv Nov Oliv
    Ors Pal Pell Rav Ros Sal Sarn Selv Ser Sev Sol Sorr Stell Tar Terr Tiv Torr Val Var Vell Ver
    Vesp Vit Volt`,
  country: '*enia *oria *esia *antia *avia',
  province: '*ania *agna *ica *entia',
  commandery: 'Val_*a *ese *ano',
  city: '*entia *enna *ona *ium *essa',
  town: '*ano *ento *ara *ezza *ino Castel_*o',
  village: '*ella *etto *ola *ina *ello *ate *osa *ale *ico Villa_*a Borgo_*o',
  mouth: 'Bocca_*a *afoce',
  harbor: 'Porto_*o *amare Cala_*a',
  ford: 'Ponte_*o *ariva *avado',
  lakeside: '*olago Riva_*a',
  oasis: 'Fonte_*a *afonte',
  mine: '*ocava *aforgia *o_Mine',
  hill: 'Monte_*o Rocca_*a *omonte',
  forest: 'Selva_*a *obosco',
  properNoun: '*o *ena *ano *ia',
  qualifiers: '*_Alta *_Bassa *_Nova *_Vecchia *_Minore *_di_Sopra *_di_Sotto San_*',
};

export const HELLENIC: Lexicon = {
  stems: `Aeg Aeth Akr Alk Amph Andr Anth Arg Ark Ast Chal Chrys Daphn Del Dor Ech El Eret Eryth
    Gal Hal Hel Hesp Hyl Ial Ith Kal Kall Kast Ker Kor Kyr Kyth Lamp Lar Leuk Lyk Lyr Meg Mel Meth
    Myr Nax Ner Nys Oph Orch Pell Per Phaed Phar Phyl Pyl Rhod Sel Skyr Syr Teg Thal Ther Thesp Tyr
    Xanth Zak Zeph`,
  country: '*aea *onia *adia *essia *eia',
  province: '*is *otis *ia *aea',
  commandery: '*ike *itis *anis',
  city: '*opolis *essos *inth *ene *andria',
  town: '*os *on *ion *ara *ai *issa',
  village: '*ia *ina *ika *ada *ini *eri *oni *ena *ochori *ithos *ora',
  mouth: '*ostoma *oussa',
  harbor: '*ormos *olimen Port_*os *onisi',
  ford: '*oporos *opotamo *os_Ford',
  lakeside: '*olimni *eloi',
  oasis: '*okrene *opigi',
  mine: '*orychos *os_Mine',
  hill: '*akra *opetra *ovouni',
  forest: '*odrys *alsos',
  properNoun: '*os *on *eus *is',
  qualifiers: 'Ano_* Kato_* Nea_* Palea_* Mikro_* Mesa_* Exo_* Pera_*',
};

export const SYLVAN: Lexicon = {
  stems: `Ael Aer Al Am An Ar Cael Cal Cel Cir Dael El Eld Elen Ery Fael Fin Gal Hael Il Ill Ir Is
    Ith Lael Lath Lir Lor Lum Lyth Mael Mel Mir Myth Nael Ner Nim Ol Quel Rael Ril Sael Ser Sil Syl
    Tael Tel Thal Tir Ul Vael Val Ver Yl Ys`,
  country: '*andor *ethia *arion *oriel *enwe',
  province: '*ien *anor *ath *iand',
  commandery: '*eth *orin *ael',
  city: '*ithil *arion *ondel *amar *athas',
  town: '*wen *ara *indor *eris *oth *essa',
  village: '*iel *ia *una *ine *ali *eth *ys *enna *owen *ira *aith *elle *orin',
  mouth: '*ethir *asire',
  harbor: '*ond *aear *a_Haven',
  ford: '*athra *uine *a_Ford',
  lakeside: '*aelin *imere',
  oasis: '*eithe *a_Well',
  mine: '*orod *a_Deep *a_Mine',
  hill: '*amon *ator *ered',
  forest: '*adhel *ataur *eryn',
  properNoun: '*uin *ae *ien *ith',
  qualifiers: 'High_* Low_* Far_* Elder_* *_Dell *_Glade *_Bower *_Rise',
};
