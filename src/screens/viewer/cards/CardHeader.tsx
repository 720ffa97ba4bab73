import { Alegreya_700Bold } from '@expo-google-fonts/alegreya/700Bold';
import { NanumMyeongjo_700Bold } from '@expo-google-fonts/nanum-myeongjo/700Bold';
import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { hasEastAsianScript } from '@cartography/labels/text';
import { IconTile } from '@components/IconTile';
import { getLabelFitProps } from '@components/labelFit';
import { Text } from '@components/Text';
import { SPACING, TOUCH_TARGET } from '@theme/tokens';

import type { EntitySummary } from '../describeEntity';

const TITLE_FONTS = { Alegreya_700Bold, NanumMyeongjo_700Bold };
const HANGUL_SYLLABLE = /[\uac00-\ud7a3]/;
/** A longer name would break inside a word on a small phone. */
const MAX_LARGE_TITLE_LENGTH = 13;
/** A longer name needs the icon's width too. */
const MAX_TITLE_LENGTH_WITH_ICON = 22;

function getTitleStyle(title: string): StyleProp<TextStyle> {
  if (HANGUL_SYLLABLE.test(title)) return styles.hangulTitle;
  if (hasEastAsianScript(title)) return undefined;
  return [styles.latinTitle, title.length <= MAX_LARGE_TITLE_LENGTH && styles.largeTitle];
}

/** A name in the map's own typeface, with its icon. `children` are the buttons beside it. */
export function CardHeader({
  icon,
  tone,
  title,
  description,
  children,
}: PropsWithChildren<EntitySummary>): ReactElement {
  const [hasFonts] = useFonts(TITLE_FONTS);
  return (
    <View style={styles.header}>
      {title.length <= MAX_TITLE_LENGTH_WITH_ICON && (
        <IconTile icon={icon} tone={tone} size={TOUCH_TARGET} />
      )}
      <View style={styles.text}>
        <Text
          testID="card-title"
          role="heading"
          aria-live="polite"
          variant="heading"
          {...getLabelFitProps(title)}
          style={hasFonts && getTitleStyle(title)}
        >
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, paddingLeft: SPACING.xs },
  // The files are bold already. With a bold weight, Android would fall back to the system font.
  latinTitle: { fontFamily: 'Alegreya_700Bold', fontWeight: 'normal' },
  hangulTitle: { fontFamily: 'NanumMyeongjo_700Bold', fontWeight: 'normal', lineHeight: 29 },
  largeTitle: { fontSize: 24, lineHeight: 29 },
});
