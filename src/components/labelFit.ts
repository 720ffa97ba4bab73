import type { TextProps } from 'react-native';

/** One word, a Japanese phrase of similar length, or two very short words. */
const SHORT_LABEL = /^([a-z]{1,20}|\S{1,11}|.{1,6})$/i;

/** The props that shrink a short label, which large system text would break inside a word. */
export function getLabelFitProps(label: string): TextProps {
  return SHORT_LABEL.test(label) ? { numberOfLines: 1, adjustsFontSizeToFit: true } : {};
}
