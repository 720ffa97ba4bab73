import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@theme/tokens';

import { Card } from './Card';
import { useHasLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

/** In points. */
const TILE_SIZE = 56;

interface OptionCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  onPress: () => void;
  testID?: string;
}

/** A large choice that leads to another step. */
export function OptionCard({
  icon,
  tone,
  title,
  description,
  onPress,
  testID,
}: OptionCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const descriptionText = (
    <Text variant="caption" color="textMuted">
      {description}
    </Text>
  );
  return (
    <ScalePressable
      testID={testID}
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <IconTile icon={icon} tone={tone} size={hasLargeText ? undefined : TILE_SIZE} />
          <View style={styles.text}>
            <Text variant="row">{title}</Text>
            {!hasLargeText && descriptionText}
          </View>
          <Icon name="chevron-forward" color={tone} />
        </View>
        {hasLargeText && descriptionText}
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
