import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@components/fontScale';
import { ScalePressable } from '@components/ScalePressable';
import { Text } from '@components/Text';
import { createThemedStyles } from '@hooks/useTheme';
import type { EntityRef } from '@model/worldMap';
import { RADIUS, SPACING } from '@theme/tokens';

export interface Stat {
  label: string;
  value: string;
  /** Makes the value a link. */
  entity?: EntityRef;
}

interface StatGridProps {
  stats: Stat[];
  onShowEntity?: (entity: EntityRef) => void;
}

/** Figures side by side, wrapping when they are long. With large text, each has its own row. */
export function StatGrid({ stats, onShowEntity }: StatGridProps): ReactElement {
  const styles = useStyles();
  const style = useHasLargeText() ? styles.statRow : styles.stat;
  return (
    <View style={styles.grid}>
      {stats.map((stat) => {
        const { label, value, entity } = stat;
        const cellProps = { 'aria-label': `${label}, ${value}`, style };
        return entity ? (
          <ScalePressable
            key={label}
            testID={`${entity.kind}-link`}
            onPress={() => onShowEntity?.(entity)}
            {...cellProps}
          >
            <StatText {...stat} />
          </ScalePressable>
        ) : (
          <View key={label} accessible {...cellProps}>
            <StatText {...stat} />
          </View>
        );
      })}
    </View>
  );
}

function StatText({ label, value, entity }: Stat): ReactElement {
  const isLabelFirst = useHasLargeText();
  const labelText = (
    <Text variant="caption" color="textMuted" isCentered>
      {label}
    </Text>
  );
  return (
    <>
      {isLabelFirst && labelText}
      <Text
        variant="row"
        color={entity ? 'primary' : 'text'}
        isCentered={!isLabelFirst}
        style={useStyles().value}
      >
        {value}
      </Text>
      {!isLabelFirst && labelText}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
  stat: { flexGrow: 1, minWidth: '22%', maxWidth: '100%', paddingVertical: SPACING.xs },
  value: { flexShrink: 1 },
  statRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    padding: SPACING.xs,
  },
}));
