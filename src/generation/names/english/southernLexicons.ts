import type { Lexicon } from '../lexicon';

export const DESERT: Lexicon = {
  stems: `Akh Am Anb Ard Ash Az Bah Bakh Bar Dar Daz Esh Far Fir Gul Hal Har Hur Isk Jah Jal Kash
    Kev Khar Khaz Kir Mah Mar Mehr Mir Nah Nar Nav Nish Par Qad Qas Rah Rash Rav Saf Sah Sam
    Sar Shad Shah Shir Sim Tab Tam Tash Vash Yas Yaz Zab Zaf Zah Zam Zar Zir`,
  country: '*estan *ara *iyan *azar *esh',
  province: '*an *istan *ava *ira',
  commandery: '*adasht *iyeh *avand',
  city: '*abad *akand *apur *ashahr *az',
  town: '*an *esh *ira *un *at Qasr_*a',
  village: '*eh *ak *in *uk *iya *ur *im *adeh Deh_*a *asar *ineh',
  mouth: '*adahan Ras_*a',
  harbor: 'Bandar_*a Mina_*a Ras_*im',
  ford: '*arud *apol *a_Ford',
  lakeside: '*adarya *ab',
  oasis: 'Ain_*a Bir_*im *a_Wells',
  mine: '*akan *a_Mine',
  hill: '*akuh Tel_*a *adez',
  forest: '*abagh *ajan',
  properNoun: '*an *ir *ash *un',
  qualifiers: '*_Bala *_Pain *_Now Old_* Little_* Far_* *_Serai *_Khan',
};

export const STEPPE: Lexicon = {
  stems: `Ak Ala Altan Arslan Ay Bai Baga Batu Bayan Berke Bor Boz Burkut Chagan Dalan Delger Erden
    Esen Gur Ilan Jarga Kara Kaya Khar Khon Kizil Kerei Kulan Kurgan Mergen Mon Naran Nogon Orda Orkhon
    Otgon Saikhan Sary Sayan Shar Selen Tal Tarkan Tash Temir Tengiz Togan Tolun Tor Tuman Ulan Ulug
    Uzun Yash Yildiz Zun`,
  countryStems:
    'Altan Arslan Bayan Berke Chagan Erden Karakh Kerel Mergen Naran Orkhan Sayan Tarkan Temur Togan Ulgen',
  country: '*ia *ai *ur *khai',
  province: '*tai *gir *dala',
  commandery: '*_Banner *dala *jai',
  city: '*balik *kent *ordu *khot',
  town: '*kala *sarai *bazar *tura *dai',
  village: '*aul *tal *gai *lik *chi *tam *oba *dur *sai *jar *bel',
  mouth: '*agiz *aral',
  harbor: '*liman *burun Port_*',
  ford: '*gol *su *kechu *_Ford',
  lakeside: '*nur *kol',
  oasis: '*bulak *kuduk',
  mine: '*ken *maden *_Mine',
  hill: '*tau *dag *tepe',
  forest: '*orman *terek',
  properNoun: '* *ga *tai',
  qualifiers: 'Eski_* Yeni_* Ikh_* Baga_* Orta_* Kichi_* Dund_* Ulu_*',
};

export const MONSOON: Lexicon = {
  stems: `Agni Amara Ambu Ananda Aruna Asha Bhadra Champa Chandra Chitra Deva Dhara Dhruva Gaja
    Giri Hamsa Hari Hema Indra Jala Jaya Kama Kanaka Kanti Kesari Kusuma Lalita Madhu Mala Mani
    Maya Mayura Megha Mitra Naga Nanda Nila Padma Pala Raja Ratna Ravi Rudra Sagara Shanti Simha
    Soma Sundara Surya Tamra Tara Udaya Ushas Vana Varsha Vasu Vijaya Vira`,
  country: '*desh *varta *nadu *ra',
  province: '*nad *khand *desa',
  commandery: '*mandal *vadi *sima',
  city: '*pura *nagar *vati *kot',
  town: '*pur *garh *puri *bad *li',
  village: '*gaon *palli *wadi *kheda *gram *ur *halli *pet *kudi *vas *ni',
  mouth: '*mukha *sangam',
  harbor: '*patnam *bandar *tira',
  ford: '*ghat *setu *nadi',
  lakeside: '*sar *tal',
  oasis: '*kund *vapi',
  mine: '*khani *_Mine',
  hill: '*giri *durg *konda',
  forest: '*van *kadu',
  properNoun: '* *ni *vati',
  qualifiers: '*_Kalan *_Khurd Nava_* Chota_* Old_* Upper_* Lower_* Uttar_*',
};

export const ISLANDER: Lexicon = {
  stems: `Aho Akau Ana Anu Ara Ariki Atea Awa Hale Hana Hau Hina Hoku Honu Ika Ina Kahu Kai Kala
    Kea Koa Kona Lani Lehu Lio Mahi Mahina Maka Mana Manu Mara Mata Moa Moana Nalu Nani Niu Noa
    Ola Pali Pua Rangi Rata Raro Rewa Roa Tahi Tai Tama Tane Tapu Tava Tia Toa Tui Ulu Vai Wai Whetu`,
  country: '*nui *roa *iki *tea',
  province: '*loa *nuku *henua',
  commandery: '*moku *rohe *puna',
  city: '*nui *lani *tapu *marae',
  town: '*loa *kea *hua *tea *ura',
  village: '*iti *lua *pua *hale *mea *niu *ora *kino *rua *pae *hiva',
  mouth: '*waha *muli',
  harbor: '*hanga *tai *ava Port_*',
  ford: '*wai *awa *_Ford',
  lakeside: '*roto *loko',
  oasis: '*puna *_Well',
  mine: '*keri *_Mine',
  hill: '*mauna *puke *pali',
  forest: '*wao *rakau',
  properNoun: '* *nui *ri',
  qualifiers: '*_Iti *_Nui *_Uta *_Tai *_Hou *_Raro *_Runga Te_*',
};
