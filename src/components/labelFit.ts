import type { TextProps } from 'react-native';

/** A short Japanese phrase counts as one word. */
const SINGLE_WORD = /^([a-z]{1,20}|\S{1,11})$/i;

/** The props that shrink a one-word label, which large system text would break inside the word. */
export function getLabelFitProps(label: string): TextProps {
  return SINGLE_WORD.test(label) ? { numberOfLines: 1, adjustsFontSizeToFit: true } : {};
}
