import { chunk } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToolPicker } from '@components/ToolPicker';
import type { PlaceKind } from '@editing/places/placement';
import { LANDMARK_KINDS } from '@model/landmarks';
import { SETTLEMENT_KINDS } from '@model/politics';
import { SwatchImage } from '@screens/viewer/SwatchImage';
import { useOpenMap } from '@store/mapStore';

const KINDS_PER_ROW = 5;
const SYMBOL_SCALE = 1.6;

function PlaceSymbol({ kind }: { kind: PlaceKind }): ReactElement {
  const { style } = useOpenMap().project.viewSettings;
  const swatch = useMemo(() => ({ kind: 'symbol', name: kind }) as const, [kind]);
  return <SwatchImage styleName={style} swatch={swatch} scale={SYMBOL_SCALE} />;
}

export function PlaceKindPicker({
  value,
  onChange,
}: {
  value: PlaceKind;
  onChange: (kind: PlaceKind) => void;
}): ReactElement {
  const { t } = useTranslation();
  const options = [
    ...SETTLEMENT_KINDS.map((kind) => ({ value: kind, label: t(`terms.settlementKinds.${kind}`) })),
    ...LANDMARK_KINDS.map((kind) => ({ value: kind, label: t(`terms.landmarkKinds.${kind}`) })),
  ].map((option) => ({ ...option, icon: <PlaceSymbol kind={option.value} /> }));
  return (
    <View>
      {chunk(options, KINDS_PER_ROW).map((rowOptions) => (
        <ToolPicker
          key={rowOptions[0].value}
          testID="place-kind"
          label={t('campaign.add.kind')}
          options={rowOptions}
          value={value}
          onChange={onChange}
        />
      ))}
    </View>
  );
}
