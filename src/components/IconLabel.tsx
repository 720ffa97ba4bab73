import type { ReactElement } from 'react';

import { COMPACT_FONT_SCALE, type ColorName } from '@theme/tokens';

import { Text } from './Text';

/** The label under an icon in a row of tools. It shrinks to stay on one line. */
export function IconLabel({ label, color }: { label: string; color?: ColorName }): ReactElement {
  return (
    <Text
      variant="micro"
      color={color}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {label}
    </Text>
  );
}
