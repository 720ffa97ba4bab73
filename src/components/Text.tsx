import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { useTheme } from '@hooks/useTheme';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '@theme/tokens';

/** System text scaling stops at 200%, and sooner for text that would exceed this size in points. */
const MAX_SCALED_FONT_SIZE = 36;
export const MAX_FONT_SCALE = 2;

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
  const typography = TYPOGRAPHY[variant];
  const { 'aria-live': ariaLive, children } = textProps;
  // The native Text ignores aria-live, and iOS has no live regions at all.
  useAnnouncement(ariaLive === 'polite' && typeof children === 'string' ? children : undefined);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography.fontSize)}
      lineBreakStrategyIOS="hangul-word"
      style={[typography, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
