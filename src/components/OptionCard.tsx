import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@theme/tokens';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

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
  return (
    <ScalePressable
      testID={testID}
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
    >
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} size={56} />
        <View style={styles.text}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        <Icon name="chevron-forward" color={tone} />
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
