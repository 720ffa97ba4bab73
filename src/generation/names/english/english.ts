import { splitWordList, type Language } from '../lexicon';

const VOWELS = 'aeiou';
/** How many times more likely "Sea of" a land is than any one of the fixed names. */
const NAMED_SEA_WEIGHT = 20;

/** Refused anywhere in a name, across the spaces in it too. */
const OFFENSIVE_PARTS = `
  anal anus arse bitch bollock boob caca cazz chink clit cock coon crap culo cum cunt dago damn
  dick dildo dyke fag fart fuck gook hitler homo isis jap jew jizz kaka kakka kike kkk merd moron
  nazi negr niger nigg orgas orgy paki pedo penis piss poop porn prick pube puke puss puta rape
  rapist rectum scrot semen sex shag shit slave slut sperm spic tard testic tit turd twat urin
  vagin vulv wank whore`;

/** Real places, the places of well-known books, brands and common words that the stems can form. */
const FAMOUS_NAMES = `
  alabama albania albino alexandria amaretto arcadia argon arkadia armenia arnor arwen astoria
  belgrad below blackpool calamare camelot cassino corona corvette delos doris florence gondor
  hallmark helena jayapura karachi korinth lorien lorraine marina melon moravia mordor moron
  narnia naxos nirvana pylon ravenna rhodos rivendell rohan salerno samara serbia shiraz smolensk
  sorrento sunderland tahiti tashkent thermos valinor verona westeros westminster winterfell`;

const OFFENSIVE_PATTERN = new RegExp(`${splitWordList(OFFENSIVE_PARTS).join('|')}|^ass|ass$`);
/** A repeated element as in "Holtholt", a stutter as in "Ananan", or a pile of consonants. */
const AWKWARD_PATTERN = /(...).*\1|(..)\2|(.)\3\3|[^aeiouyh]{5}|[aeiou]{4}/;
const FAMOUS_KEYS = new Set(splitWordList(FAMOUS_NAMES));

/** Joins two parts of a word. Where they meet, a vowel drops before a vowel, and so does a double. */
function joinParts(first: string, second: string): string {
  const last = first.charAt(first.length - 1);
  const next = second.charAt(0);
  const isElided =
    next !== '' && (last === next || (VOWELS.includes(last) && VOWELS.includes(next)));
  return (isElided ? first.slice(0, -1) : first) + second;
}

function applyPattern(pattern: string, stem: string): string {
  const stemIndex = pattern.indexOf('*');
  if (stemIndex < 0) return pattern;
  const prefix = pattern.slice(0, stemIndex);
  const startsWord = prefix === '' || prefix.endsWith(' ') || prefix.endsWith('-');
  const head = startsWord ? prefix + stem : joinParts(prefix, stem.toLowerCase());
  return joinParts(head, pattern.slice(stemIndex + 1));
}

function isAcceptable(name: string): boolean {
  const letters = name.toLowerCase().replace(/[ -]/g, '');
  return (
    !FAMOUS_KEYS.has(letters) && !AWKWARD_PATTERN.test(letters) && !OFFENSIVE_PATTERN.test(letters)
  );
}

export const ENGLISH: Language = {
  applyPattern,
  isAcceptable,
  grandNounTopic: 'country',
  features: {
    river: 'River_* *_River',
    lake: 'Lake_* Lake_* *_Lake *_Mere',
    mountains: '*_Mountains *_Mountains *_Mountains *_Range *_Range *_Peaks *_Heights *_Crags',
    hills: '*_Hills *_Hills *_Downs *_Highlands *_Uplands *_Ridge',
    gulf: 'Gulf_of_* Gulf_of_* Bay_of_*',
    sea: `${'Sea_of_* '.repeat(NAMED_SEA_WEIGHT)} Sea_of_Glass Sea_of_Mists Sea_of_Lanterns
      Sea_of_Gales Sea_of_Pearls Sea_of_Sighs Sea_of_Sails Sea_of_Echoes Sea_of_Crowns Sea_of_Stars
      Sea_of_Serpents Sea_of_Bells Sea_of_Cinders Sea_of_Omens Pale_Sea Jade_Sea Amber_Sea Opal_Sea
      Whispering_Sea Restless_Sea Silent_Sea Silver_Sea Sable_Sea Shrouded_Sea Gleaming_Sea
      Wandering_Sea Sleeping_Sea Bitter_Sea Halcyon_Sea Petrel_Sea Corsair_Sea Indigo_Sea`,
    ocean: `Great_Sea_of_* Great_Sea_of_* Boundless_Ocean Twilight_Ocean Sapphire_Ocean Starlit_Ocean
      Outer_Ocean Cerulean_Ocean Sundered_Ocean Shoreless_Ocean Elder_Ocean Meridian_Ocean
      Windward_Ocean Obsidian_Ocean Veiled_Ocean Roaring_Ocean Encircling_Ocean Trackless_Ocean
      Argent_Ocean Ocean_of_Tempests Ocean_of_Moons Ocean_of_Kings Ocean_of_Exiles Fathomless_Deep
      Leviathan_Deep Mourning_Deep`,
    continent: '*',
    region: 'Marches_of_* Lands_of_* Reaches_of_*',
    planet: '*',
    ruin: 'Ruins_of_* Old_* Fallen_* *_Stones',
    castle: 'Castle_* *_Keep *_Hold Fort_*',
    tower: 'Tower_of_* *_Spire *_Watch *_Beacon',
    cave: '*_Caverns Caves_of_* *_Grotto *_Hollow',
    temple: 'Temple_of_* Shrine_of_* *_Abbey *_Sanctuary',
    battlefield: 'Field_of_* *_Field *_Barrows Last_Stand_of_*',
    lair: 'Lair_of_* Den_of_* *_Roost *_Pit',
  },
};
