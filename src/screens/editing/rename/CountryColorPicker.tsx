import { findKey, union } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScalePressable } from '@components/ScalePressable';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { COUNTRY_COLORS, COUNTRY_PALETTE } from '@generation/settlement/countryColors';
import { createThemedStyles } from '@hooks/useTheme';
import { getUnitBorders } from '@model/adjacency';
import { getUnit } from '@model/ownership';
import type { WorldMap } from '@model/worldMap';
import { RADIUS, TOUCH_TARGET } from '@theme/tokens';

/** Of the ring around the chosen colour and of the gap inside it, in points. */
const RING_WIDTH = 2.5;

interface CountryColorPickerProps {
  map: WorldMap;
  countryId: number;
  value: string;
  onChange: (color: string) => void;
}

function getColorName(color: string): keyof typeof COUNTRY_PALETTE | 'other' {
  return findKey(COUNTRY_PALETTE, (paletteColor) => paletteColor === color) ?? 'other';
}

export function CountryColorPicker({
  map,
  countryId,
  value,
  onChange,
}: CountryColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const neighbors = useMemo(
    () =>
      Array.from(getUnitBorders(map, 'country', countryId).keys(), (id) =>
        getUnit(map.politics, 'country', id),
      ),
    [map, countryId],
  );
  const sameColorNeighbor = neighbors.find(({ color }) => color === value);
  const colors = union(COUNTRY_COLORS, [getUnit(map.politics, 'country', countryId).color]);
  return (
    <Section title={t('editing.rename.color')}>
      <View role="radiogroup" aria-label={t('editing.rename.color')} style={styles.grid}>
        {colors.map((color) => (
          <View key={color} style={styles.cell}>
            <ScalePressable
              testID="country-color"
              role="radio"
              aria-checked={color === value}
              aria-label={t(`editing.rename.colors.${getColorName(color)}`)}
              onPress={() => onChange(color)}
              style={[styles.option, color === value && styles.chosenOption]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </ScalePressable>
          </View>
        ))}
      </View>
      {sameColorNeighbor && (
        <Text variant="caption" color="warning" aria-live="polite">
          {t('editing.rename.sameColor', { name: sameColorNeighbor.name })}
        </Text>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: { width: '16%', alignItems: 'center' },
  option: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.round,
  },
  chosenOption: { borderColor: colors.primary },
  swatch: { flex: 1, borderRadius: RADIUS.round },
}));
