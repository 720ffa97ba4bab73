import type { TextProps } from 'react-native';

/** Japanese may wrap between any two characters, so it needs no fitting. */
const SINGLE_WORD = /^[a-z가-힣]+$/i;

/** The props that shrink a one-word label, which large system text would break inside the word. */
export function getLabelFitProps(label: string): TextProps {
  return SINGLE_WORD.test(label) ? { numberOfLines: 1, adjustsFontSizeToFit: true } : {};
}
