import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/Notice';
import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Section } from '@components/Section';
import { useFormatters } from '@hooks/useFormatters';
import { getDistanceKm, type MapGrid } from '@model/geometry';
import { getById } from '@model/memoize';
import { getUnitStatistics } from '@model/statistics';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { getBearing, getCompassPoint } from '@utils/compass';

import { formatMinerals } from '../describeEntity';
import { EntityRow } from '../EntityRow';
import { describeRichness } from './entityStats';

interface LinksProps {
  map: WorldMap;
  id: number;
  onShowEntity: (entity: EntityRef) => void;
}

type Position = { x: number; y: number };

/** Returns a formatter of phrases such as "6 km north". */
function useOffsetFormatter(grid: MapGrid): (from: Position, to: Position) => string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (from, to) =>
    t('viewer.card.offset', {
      distance: formatDistance(getDistanceKm(grid, [from.x, from.y], [to.x, to.y])),
      direction: t(`common.compass.${getCompassPoint(getBearing(to.x - from.x, to.y - from.y))}`),
    });
}

/** The deposits that a settlement mines. */
export function SettlementLinks({ map, id, onShowEntity }: LinksProps): ReactElement | null {
  const { t } = useTranslation();
  const formatOffset = useOffsetFormatter(map.grid);
  const settlement = getById(map.politics.settlements, id);
  const deposits = map.terrain.deposits.filter((deposit) =>
    settlement.depositIds.includes(deposit.id),
  );
  if (deposits.length === 0) return null;
  return (
    <Section title={t('viewer.card.linkedDeposits')}>
      <RowGroup>
        {deposits.map((deposit) => (
          <EntityRow
            key={deposit.id}
            map={map}
            entity={{ kind: 'deposit', id: deposit.id }}
            description={`${describeRichness(deposit)} · ${formatOffset(settlement, deposit)}`}
            onShowEntity={onShowEntity}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The settlements that mine a deposit. */
export function DepositLinks({ map, id, onShowEntity }: LinksProps): ReactElement {
  const { t } = useTranslation();
  const formatOffset = useOffsetFormatter(map.grid);
  const deposit = getById(map.terrain.deposits, id);
  const settlements = map.politics.settlements.filter(({ depositIds }) => depositIds.includes(id));
  if (settlements.length === 0) {
    return <Notice icon="hammer-outline" tone="textMuted" message={t('viewer.card.unmined')} />;
  }
  return (
    <Section title={t('viewer.card.minedBy')}>
      <RowGroup>
        {settlements.map((settlement) => (
          <EntityRow
            key={settlement.id}
            map={map}
            entity={{ kind: 'settlement', id: settlement.id }}
            description={[
              t('viewer.info.people', { count: settlement.population }),
              formatOffset(deposit, settlement),
            ].join(' · ')}
            onShowEntity={onShowEntity}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** A country's capital and what it mines. */
export function CountryLinks({ map, id, onShowEntity }: LinksProps): ReactElement {
  const { t } = useTranslation();
  const { capitalSettlementId } = getById(map.politics.countries, id);
  const { minedKinds } = getUnitStatistics(map, 'country', id);
  return (
    <RowGroup>
      <EntityRow
        map={map}
        entity={{ kind: 'settlement', id: capitalSettlementId }}
        description={t('terms.settlementKinds.capital')}
        onShowEntity={onShowEntity}
      />
      {minedKinds.length > 0 && (
        <Row
          icon="hammer"
          tone="warning"
          title={formatMinerals(minedKinds)}
          description={t('viewer.card.mines')}
        />
      )}
    </RowGroup>
  );
}
