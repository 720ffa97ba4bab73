import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@components/IconButton';
import { STATUS_CARD_HEIGHT } from '@components/map/viewerLayout';
import { SegmentedControl } from '@components/SegmentedControl';
import { useGoBack } from '@hooks/useGoBack';
import { createThemedStyles } from '@hooks/useTheme';
import { UNIT_LEVELS, type UnitLevel } from '@model/politics';
import { RADIUS, SPACING } from '@theme/tokens';

interface LevelBarProps {
  level: UnitLevel;
  onChange: (level: UnitLevel) => void;
}

/** The floating header of Edit Regions. */
export function LevelBar({ level, onChange }: LevelBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <View style={styles.bar}>
      <IconButton
        testID="regions-back"
        icon="chevron-back"
        variant="plain"
        label={t('common.back')}
        onPress={goBack}
      />
      <View style={styles.selector}>
        <SegmentedControl
          testID="regions-level"
          label={t('editing.regions.level')}
          options={UNIT_LEVELS.map((value) => ({
            value,
            label: t(`editing.regions.levels.${value}`),
          }))}
          isProportional
          value={level}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  bar: {
    minHeight: STATUS_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.floatingSurface,
    boxShadow: floatingShadow,
  },
  selector: { flex: 1 },
}));
