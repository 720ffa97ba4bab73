import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@components/Icon';
import { ToolPicker } from '@components/ToolPicker';
import type { PlaceKind } from '@editing/places/placement';
import { LANDMARK_KINDS } from '@model/landmarks';
import { SETTLEMENT_KINDS } from '@model/politics';

const KINDS_PER_ROW = 5;

const KIND_ICONS: Record<PlaceKind, IconName> = {
  city: 'business-outline',
  town: 'storefront-outline',
  village: 'home-outline',
  ruin: 'hourglass-outline',
  castle: 'shield-outline',
  tower: 'telescope-outline',
  cave: 'moon-outline',
  temple: 'sunny-outline',
  battlefield: 'skull-outline',
  lair: 'paw-outline',
};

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
  ].map((option) => ({ ...option, icon: KIND_ICONS[option.value] }));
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
