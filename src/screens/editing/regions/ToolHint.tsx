import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@components/IconButton';
import type { ToolState } from '@editing/tools';
import { useFormatters } from '@hooks/useFormatters';
import { getUnit, getUnitCountry } from '@model/ownership';
import { getUnitStatistics } from '@model/statistics';
import type { WorldMap } from '@model/worldMap';
import { RADIUS } from '@theme/tokens';

import { FloatingNote } from './FloatingNote';

interface ToolHintProps {
  map: WorldMap;
  toolState: ToolState;
  onRename: () => void;
  onClearSelection: () => void;
}

/** Says what the next tap does. With the Select tool it describes the selected unit. */
export function ToolHint({
  map,
  toolState: { level, tool, selectedId },
  onRename,
  onClearSelection,
}: ToolHintProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatNumber } = useFormatters();
  const unit = t(`editing.regions.units.${level}`);
  if (selectedId === undefined) {
    return (
      <FloatingNote
        testID="regions-hint"
        message={t(`editing.regions.firstHints.${tool}`, { unit })}
      />
    );
  }

  const { name } = getUnit(map.politics, level, selectedId);
  const { color } = getUnitCountry(map.politics, level, selectedId);
  const swatch = <View style={[styles.swatch, { backgroundColor: color }]} />;
  if (tool === 'select') {
    const { areaKm2, population } = getUnitStatistics(map, level, selectedId);
    const figures = { area: formatArea(areaKm2), population: formatNumber(population) };
    return (
      <FloatingNote
        testID="regions-hint"
        leading={swatch}
        message={t('editing.regions.nextHints.select', { name })}
        detail={t('editing.regions.summary', figures)}
        trailing={
          <IconButton
            testID="regions-rename"
            icon="pencil"
            variant="plain"
            label={t('common.rename')}
            onPress={onRename}
          />
        }
      />
    );
  }

  const parent = t(`editing.regions.units.${level === 'commandery' ? 'province' : 'country'}`);
  return (
    <FloatingNote
      testID="regions-hint"
      leading={swatch}
      message={t(`editing.regions.nextHints.${tool}`, { name, unit, parent })}
      trailing={
        <IconButton
          testID="regions-clear-selection"
          icon="close"
          variant="plain"
          label={t('editing.regions.clearSelection')}
          onPress={onClearSelection}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ swatch: { width: 16, height: 16, borderRadius: RADIUS.round } });
