import { countBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { Notice } from '@components/Notice';
import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { SegmentedControl } from '@components/SegmentedControl';
import { Sheet } from '@components/Sheet';
import { SETTLEMENT_KINDS, VILLAGE_DENSITIES } from '@model/politics';
import { isFlooded } from '@model/water';
import { useOpenMap } from '@store/mapStore';
import { SPACING } from '@theme/tokens';

import { useSettlementActions } from './useSettlementActions';

/** Fill villages and Re-place. Closing the sheet cancels the one that is running. */
export function SettlementsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { map } = useOpenMap();
  const { runningTask, fillVillages, regeneratePolitics } = useSettlementActions(onClose);
  const [density, setDensity] = useState(map.politics.villageDensity ?? 'medium');
  const counts = useMemo(
    () =>
      countBy(map.politics.settlements, (settlement) =>
        isFlooded(map, settlement) ? 'flooded' : settlement.kind,
      ),
    [map],
  );
  const summary = SETTLEMENT_KINDS.map((kind) =>
    t(`editing.settlements.${kind}`, { count: counts[kind] ?? 0 }),
  );
  const densityOptions = VILLAGE_DENSITIES.map((value) => ({
    value,
    label: t(`editing.settlements.densities.${value}`),
    isDisabled: runningTask !== undefined,
  }));

  return (
    <Sheet onClose={onClose} title={t('editing.settlements.title')} subtitle={summary.join(' · ')}>
      {counts.flooded > 0 && (
        <Notice
          icon="water-outline"
          message={t('editing.settlements.flooded', { count: counts.flooded })}
        />
      )}
      <RowGroup>
        <Row
          icon="home-outline"
          tone="success"
          title={t('editing.settlements.fill')}
          description={t('editing.settlements.fillDescription')}
        >
          <View style={styles.controls}>
            <SegmentedControl
              testID="village-density"
              label={t('editing.settlements.density')}
              options={densityOptions}
              value={density}
              onChange={setDensity}
            />
            <Button
              testID="fill-villages"
              label={t('editing.settlements.fill')}
              isBusy={runningTask === 'villages'}
              isDisabled={runningTask === 'politics'}
              onPress={() => fillVillages(density)}
            />
          </View>
        </Row>
      </RowGroup>
      <RowGroup>
        <Row
          icon="refresh-outline"
          tone="warning"
          title={t('editing.regenerate.title')}
          description={t('editing.regenerate.description')}
        >
          <Button
            testID="regenerate-politics"
            variant="secondary"
            label={t('editing.regenerate.confirm')}
            isBusy={runningTask === 'politics'}
            isDisabled={runningTask === 'villages'}
            onPress={regeneratePolitics}
          />
        </Row>
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.md } });
