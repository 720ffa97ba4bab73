import { omit } from 'es-toolkit';
import { use, type ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { useTheme } from '@hooks/useTheme';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '@theme/tokens';

import { MaxFontScaleContext } from './fontScale';

/** System text scaling stops at this size, in points. */
const MAX_SCALED_FONT_SIZE = 36;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const typography = TYPOGRAPHY[variant];
  const { 'aria-live': ariaLive, children } = textProps;
  // The native Text ignores aria-live, and iOS has no live regions at all.
  useAnnouncement(ariaLive === 'polite' && typeof children === 'string' ? children : undefined);
  const textStyle = StyleSheet.flatten<TextStyle>([
    typography,
    { color: colors[color] },
    isCentered && { textAlign: 'center' },
    style,
  ]);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_SCALED_FONT_SIZE / typography.fontSize)}
      lineBreakStrategyIOS="hangul-word"
      // iOS shrinks only the font, so a line height that rounding leaves too tall gives 4 pt text.
      style={textProps.adjustsFontSizeToFit ? omit(textStyle, ['lineHeight']) : textStyle}
      {...textProps}
    />
  );
}
