type WholeNumberProblem = 'empty' | 'negative' | 'fractional' | 'tooLarge' | 'notANumber';
export type WholeNumberResult =
  { value: number; problem?: undefined } | { value?: undefined; problem: WholeNumberProblem };

/** Digits in groups of three, as in 4,294,967,295. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([, ]\d{3})+$/;

/** Reads a typed number from 0 to `max`. Accepts surrounding spaces, full-width digits and grouping. */
export function parseWholeNumber(typedText: string, max: number): WholeNumberResult {
  const text = typedText.normalize('NFKC').trim();
  if (text === '') return { problem: 'empty' };
  const digits = GROUPED_DIGITS.test(text) ? text.replace(/\D/g, '') : text;
  if (/^[-−–ー]\s*[\d.,]+$/.test(digits)) return { problem: 'negative' };
  if (/^\d*[.,]\d*$/.test(digits)) return { problem: 'fractional' };
  if (!/^\d+$/.test(digits)) return { problem: 'notANumber' };
  const value = Number(digits);
  return value > max ? { problem: 'tooLarge' } : { value };
}
