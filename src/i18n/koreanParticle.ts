import { josa, numberToHangul } from 'es-hangul';

export type ParticlePair = Parameters<typeof josa>[1];

/**
 * Endings of Latin and kana names that Korean reads with a final consonant, each with a syllable
 * that ends in that consonant. The first match applies; any other ending is read with a vowel.
 */
const FINAL_CONSONANT_READINGS: [ending: RegExp, syllable: string][] = [
  [/le?$/, '을'],
  [/([mnんン]|[aeiouynr][mn]e|ng|mb)$/, '은'],
  [/(ck|(^|[^aeiou])[aeiou]([ckpt]|tt))$/, '윽'],
];
const VOWEL_READING = '으';
/** Punctuation and spaces, which do not change a name's final sound. */
const SILENT_CHARACTERS = /[\s!-/:-@[-`{-~\u2010-\u2027\u3001-\u3011]/g;

function getHangulReading(name: string): string {
  const letters = name.normalize('NFKC').replace(SILENT_CHARACTERS, '');
  if (/[가-힣]$/.test(letters)) return letters;
  const digits = /\d{1,9}$/.exec(letters);
  if (digits) return numberToHangul(Number(digits[0]));
  const reading = FINAL_CONSONANT_READINGS.find(([ending]) => ending.test(letters.toLowerCase()));
  return reading?.[1] ?? VOWEL_READING;
}

/** Appends the particle of `pair` that fits the final sound of `name`, in Hangul or not. */
export function appendParticle(name: string, pair: ParticlePair): string {
  return name + josa.pick(getHangulReading(name), pair);
}
