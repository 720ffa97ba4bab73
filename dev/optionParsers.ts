import { InvalidArgumentError } from 'commander';

/** Reads a decimal number as people type it: with spaces around it, full-width digits or a minus sign. */
export function parseDecimal(text: string): number {
  const normalized = text.normalize('NFKC').trim().replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

export function createIntegerParser(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = parseDecimal(text);
    if (Number.isInteger(value) && value >= min && value <= max && !text.includes('.'))
      return value;
    throw new InvalidArgumentError(`Expected a whole number from ${min} to ${max}.`);
  };
}
