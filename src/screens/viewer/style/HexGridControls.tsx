import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@components/RowGroup';
import { SegmentedControl } from '@components/SegmentedControl';
import { SliderField } from '@components/SliderField';
import { SwitchRow } from '@components/SwitchRow';
import { DEFAULT_VIEW_SETTINGS, DISTANCE_UNITS, type HexGridSettings } from '@model/viewSettings';
import { useSettingsStore } from '@store/settingsStore';
import { SPACING } from '@theme/tokens';

import { findHexSizeIndex, getHexSizeKm, getHexSizeUnit, HEX_SIZES } from './hexSizes';

const ORIENTATIONS = ['pointy', 'flat'] as const;

interface HexGridControlsProps {
  value: HexGridSettings;
  onChange: (value: HexGridSettings) => void;
}

export function HexGridControls({ value, onChange }: HexGridControlsProps): ReactElement {
  const { t } = useTranslation();
  const unit = useSettingsStore((state) => state.distanceUnit);

  function changeVisibility(isVisible: boolean): void {
    // Until the user chooses a size, it is a round number in the user's own unit.
    const isDefaultSize = value.sizeKm === DEFAULT_VIEW_SETTINGS.hexGrid.sizeKm;
    const roundSizeKm = getHexSizeKm(findHexSizeIndex(value.sizeKm, unit), unit);
    onChange({ ...value, isVisible, sizeKm: isDefaultSize ? roundSizeKm : value.sizeKm });
  }

  return (
    <RowGroup>
      <SwitchRow
        testID="hex-grid"
        icon="grid"
        title={t('viewer.hexGrid.title')}
        value={value.isVisible}
        onChange={changeVisibility}
      />
      {value.isVisible && (
        <View style={styles.controls}>
          <SegmentedControl
            testID="hex-orientation"
            label={t('viewer.hexGrid.orientation')}
            options={ORIENTATIONS.map((name) => ({
              value: name,
              label: t(`viewer.hexGrid.${name}`),
            }))}
            value={value.orientation}
            onChange={(orientation) => onChange({ ...value, orientation })}
          />
          <HexSizeControls
            sizeKm={value.sizeKm}
            onChange={(sizeKm) => onChange({ ...value, sizeKm })}
          />
        </View>
      )}
      {value.isVisible && (
        <SwitchRow
          testID="hex-numbers"
          title={t('viewer.hexGrid.numbers')}
          value={value.hasNumbers}
          onChange={(hasNumbers) => onChange({ ...value, hasNumbers })}
        />
      )}
    </RowGroup>
  );
}

function HexSizeControls({
  sizeKm,
  onChange,
}: {
  sizeKm: number;
  onChange: (sizeKm: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const unit = getHexSizeUnit(sizeKm);
  // The map is redrawn and saved when the drag ends, not at each step.
  const [draggedIndex, setDraggedIndex] = useState<number>();
  const sizeIndex = draggedIndex ?? findHexSizeIndex(sizeKm, unit);
  return (
    <View>
      <SliderField
        label={t('viewer.hexGrid.size')}
        description={t('viewer.hexGrid.sizeDescription')}
        min={0}
        max={HEX_SIZES.length - 1}
        value={sizeIndex}
        valueText={t(`common.distance.${unit}`, { value: HEX_SIZES[sizeIndex] })}
        onChange={setDraggedIndex}
        onChangeEnd={(index) => {
          setDraggedIndex(undefined);
          onChange(getHexSizeKm(index, unit));
        }}
      />
      <SegmentedControl
        testID="hex-unit"
        label={t('viewer.hexGrid.unit')}
        options={DISTANCE_UNITS.map((name) => ({
          value: name,
          label: t(`common.distanceUnits.${name}`),
        }))}
        value={unit}
        onChange={(nextUnit) =>
          onChange(getHexSizeKm(findHexSizeIndex(sizeKm, nextUnit), nextUnit))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.lg, padding: SPACING.lg } });
