import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@components/FormSheet';
import { SegmentedControl } from '@components/SegmentedControl';
import { TextField } from '@components/TextField';
import { getPopulationRange, resizeSettlement } from '@editing/places/settlementSize';
import { TYPICAL_POPULATIONS } from '@generation/settlement/createSettlement';
import { getById } from '@model/memoize';
import { SETTLEMENT_KINDS } from '@model/politics';
import type { EntityRef } from '@model/worldMap';
import { parseWholeNumber } from '@utils/wholeNumber';

import { usePlaceChange } from './usePlaceChange';

export function ResizeSheet({
  entity,
  onClose,
}: {
  entity: EntityRef<'settlement'>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { map, isSaving, saveChange } = usePlaceChange();
  const settlement = getById(map.politics.settlements, entity.id);
  const [kind, setKind] = useState(settlement.kind);
  const [typedText, setTypedText] = useState<string>();

  const text =
    typedText ??
    String(kind === settlement.kind ? settlement.population : TYPICAL_POPULATIONS[kind]);
  const { min, max } = getPopulationRange(kind);
  const { value: population = 0 } = parseWholeNumber(text, max);
  const isValid = population >= min;

  return (
    <FormSheet
      title={settlement.name}
      submitLabel={t('common.save')}
      canSubmit={isValid && (kind !== settlement.kind || population !== settlement.population)}
      isBusy={isSaving}
      onClose={onClose}
      onSubmit={() =>
        saveChange(
          (latestMap) => resizeSettlement(latestMap, entity.id, { kind, population }),
          t('campaign.resize.done', { name: settlement.name }),
          onClose,
        )
      }
    >
      <SegmentedControl
        testID="settlement-kind"
        label={t('campaign.actions.resize')}
        options={SETTLEMENT_KINDS.map((value) => ({
          value,
          label: t(`terms.settlementKinds.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <TextField
        testID="settlement-population"
        label={t('viewer.card.population')}
        value={text}
        error={isValid ? undefined : t('campaign.resize.range', { min, max })}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setTypedText}
      />
    </FormSheet>
  );
}
