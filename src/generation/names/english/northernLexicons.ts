import type { Lexicon } from '../lexicon';

export const ANGLIC: Lexicon = {
  stems: `Alder Amber Arrow Ash Aven Barrow Bel Birch Black Bracken Bram Briar Bright Brock Calder
    Cinder Cold Corl Crane Crow Darrow Dun Elder Eller Elm Ember Ever Fair Fallow Fern Fox Gale
    Grey Hallow Harrow Hart Haver Hawk Hazel Heron Hollin Ivel Kestle Lang Lark Linden Marl Merrow
    Oaken Orm Otter Pell Raven Red Rook Rose Rowan Rush Sallow Sedge Sel Stour Summer Swan Tam
    Thistle Thorn Wend Wester Whit Willow Winter Wolver Wren Wych Wyn Yarrow`,
  countryStems: `Alder Aven Bren Calder Corren Elder Ember Essen Ever Harrow Hart Ister Kester
    Merrow Norren Oster Raven Sunder Thorn Wester Wyn Wyver`,
  country: '*mark *land *march *mere *wold',
  province: '*moor *wold *vale *march *reach *dale',
  commandery: '*shire *dale *_Hundred *_Vale *side',
  city: '*chester *minster *bury *gate *borough *hold *caster',
  town: '*ton *ham *wick *stow *field *worth *ley *cross',
  village: '*cott *thorpe *stead *by *croft *mead *den *combe *stoke *hall *mill *low',
  mouth: '*mouth *fleet',
  harbor: '*haven *port *sea *hithe *quay *strand',
  ford: '*ford *bridge *bourne *brook *weir',
  lakeside: '*mere *pool *water',
  oasis: '*well *_Wells',
  mine: '*delve *forge *lode *_Mine',
  hill: '*fell *cliff *crag *don *ridge',
  forest: '*wood *hurst *holt *shaw',
  properNoun: '*',
  qualifiers: `Upper_* Nether_* Little_* Old_* New_* East_* West_* North_* South_* *_Green *_End
    *_Common`,
};

export const NORDIC: Lexicon = {
  stems: `Alv Arn Aske Aust Birke Bjarn Bram Brand Brei Dag Drang Dyr Eid Eike Eld Fjal Falk Frey
    Frost Geir Glam Grim Gunn Haf Hall Hauk Hjal Hrafn Hval Ingel Isa Jarn Jor Kald Ketil Kol Kvit
    Lang Lyng Mork Myr Njal Nor Orm Ragn Rand Rau Rime Sael Sig Skag Skar Skjel Snae Sol Stein Stor
    Sval Svan Thrand Tor Tyr Ulf Val Varg Vest Vid Vind Yng`,
  country: '*heim *gard *mark *land',
  province: '*mark *land *dal *rike',
  commandery: '*bygd *herad *vang *sokn',
  city: '*borg *gard *heim *kaupang',
  town: '*stad *by *dal *tun *hall *heim',
  village: '*torp *rud *set *tveit *vang *toft *hus *land *voll *bu *akr *hov',
  mouth: '*os *fjord *eyri',
  harbor: '*vik *havn *nes *sund *holm *fjord',
  ford: '*foss *bru *vad *bekk',
  lakeside: '*vatn *tjern',
  oasis: '*kilde *brunn',
  mine: '*gruva *malm *_Mine',
  hill: '*fjell *berg *haug *hamar',
  forest: '*skog *lund *holt',
  properNoun: '*a *en *ir *ul',
  qualifiers: 'Nord_* Vest_* Aust_* Store_* Lille_* Gamle_* Ytre_* Indre_* Nedre_*',
};

export const FINNIC: Lexicon = {
  stems: `Aalto Ahti Aino Ala Haapa Halla Harma Hauki Helmi Hirvi Honka Ilma Ilta Ilves Jalo Kaiku
    Kaisla Kale Karhu Kataja Kaura Kivi Koivu Kotka Kuura Kurki Laine Lehti Lohi Louhi Lumi Meri
    Myrsky Neva Niva Otso Paju Pihla Pilvi Pohja Rauha Repo Routa Ruska Saari Salo Sara Sini Suvi
    Taiva Talvi Tammi Tapio Terva Tuuli Usva Valke Vanha Vesa Vilja`,
  countryStems:
    'Ahve Aino Halla Ilma Kaino Kuura Louhi Lumi Otava Ruska Suvi Talvi Tuuli Usva Vela Viena',
  country: '*la *maa *nia',
  province: '*maa *la *kunta',
  commandery: '*salo *laakso *kangas',
  city: '*linna *la *nkari *pori',
  town: '*la *nen *salo *tori *sto',
  village: '*kyla *pelto *harju *niitty *mo *kka *talo *maki *suo *kallio *lehto',
  mouth: '*suu *nsuu',
  harbor: '*lahti *niemi *satama *salmi',
  ford: '*koski *joki *virta *silta',
  lakeside: '*jarvi *ranta *lampi',
  oasis: '*kaivo *lahde',
  mine: '*malmi *kumpu *_Mine',
  hill: '*vaara *vuori *harju',
  forest: '*korpi *metsa *lehto',
  properNoun: '* *ri *nen',
  qualifiers: 'Yli-* Ala-* Iso-* Pikku-* Uusi_* Vanha_* Keski-* Taka-*',
};

export const GERMANIC: Lexicon = {
  stems: `Adler Ahren Alten Amsel Arns Auer Birken Blanken Dorn Drachen Eber Eichen Elch Erlen
    Eschen Falken Finster Frey Fuchs Gern Grauen Greifen Gunders Hagen Harten Hasel Hellen Hirsch
    Hohen Isen Kalten Kessel Kranich Kronen Lauter Lerchen Lichten Linden Morgen Nebel Neuen Oster
    Raben Rauen Reichen Rosen Roten Schwanen Sonnen Sternen Sturm Tannen Ulmen Walden Warten Weiden
    Wetter Wilden Winter Wolfen`,
  countryStems:
    'Alden Arn Auer Eber Falken Greifen Hallen Isen Lauen Oden Raben Sturm Tauren Ulmen Walden Wenden',
  country: '*mark *land *gau *wald',
  province: '*gau *mark *land *pfalz',
  commandery: '*tal *grund *amt',
  city: '*burg *stadt *stein *kron',
  town: '*heim *hausen *feld *markt *kirch *burg',
  village: '*dorf *hof *weiler *rode *au *stedt *hagen *ried *zell *tal *eck *wiese',
  mouth: '*mund *werder',
  harbor: '*hafen *siel *strand *wiek',
  ford: '*furt *bruck *bach *wehr',
  lakeside: '*see *weiher',
  oasis: '*brunn *born',
  mine: '*grube *hammer *stollen *_Mine',
  hill: '*berg *fels *stein *horn',
  forest: '*wald *hain *horst',
  properNoun: '* *ach *au',
  qualifiers: 'Ober_* Nieder_* Alt_* Neu_* Klein_* Hinter_* Unter_* Bad_*',
};

export const SLAVIC: Lexicon = {
  stems: `Bel Berez Bor Bran Bystr Chern Dobr Drag Dren Dub Gor Grab Jar Jasen Javor Jelen Kalin
    Kamen Kras Krem Lad Lesk Lip Lub Malin Medv Mil Mir Mor Nev Oresh Orl Ostr Perun Plam Rad Rakit
    Ros Rud Seber Sosn Smol Snez Sokol Star Stribr Svet Tikh Topol Trav Tur Vel Veres Vesel Vish
    Vlad Vol Vran Yav Zar Zelen Zim Zlat Zor Zvon`,
  country: '*avia *ovia *esia *ania',
  province: '*ovina *ava *insk *esia',
  commandery: '*ovsko *ichi *opolye',
  city: '*ograd *oslav *omir *ovets',
  town: '*ov *in *ava *itsa *ensk *any',
  village: '*ovo *ino *ovka *iki *ets *ishte *ana *oselo *odol *nik *ichi',
  mouth: 'Ust-*a *oustye',
  harbor: '*omorsk *omore Port_*in',
  ford: '*obrod *omost *oreka',
  lakeside: '*ozero *ozersk',
  oasis: '*ovoda *okluch',
  mine: '*orudna *obanya *ov_Mine',
  hill: '*ogora *ogorsk *okholm',
  forest: '*obor *olesye *ogai',
  properNoun: '*a *ava *ina *itsa',
  qualifiers: 'Novo_* Staro_* Malo_* Dolna_* Gorna_* Velika_* Sredna_* Bela_*',
};
