import { compact, partition, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TRAVEL_MODES, type Journey } from '@cartography/travel/journey';
import { Notice } from '@components/Notice';
import { Text } from '@components/Text';
import { useFormatters } from '@hooks/useFormatters';
import { StatGrid } from '@screens/viewer/StatGrid';

/** Game masters count in half days. */
function roundUpDays(days: number): number {
  return Math.ceil(days * 2) / 2;
}

export function JourneySummary({
  journey: { straightKm, legs, days },
}: {
  journey: Journey;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useFormatters();
  const [roadKm, offRoadKm] = partition(legs, ({ isRoad }) => isRoad).map((group) =>
    sumBy(group, ({ lengthKm }) => lengthKm),
  );
  const ascentM = Math.round(sumBy(legs, (leg) => leg.ascentM));
  const facts = [
    roadKm > 0 && t('campaign.travel.byRoad', { distance: formatDistance(roadKm) }),
    roadKm > 0 &&
      offRoadKm > 0 &&
      t('campaign.travel.offRoad', { distance: formatDistance(offRoadKm) }),
    t('campaign.travel.straight', { distance: formatDistance(straightKm) }),
    ascentM > 0 && t('campaign.travel.ascent', { height: formatHeight(ascentM) }),
  ];
  const stats = TRAVEL_MODES.map((mode) => ({
    label: t(`campaign.travel.modes.${mode}`),
    value: t('campaign.travel.days', { count: roundUpDays(days[mode]) }),
  }));

  return (
    <>
      {roadKm === 0 && straightKm > 0 && (
        <Notice
          icon="trail-sign"
          tone="warning"
          message={t(legs.length > 0 ? 'campaign.travel.noRoad' : 'campaign.travel.noLand')}
        />
      )}
      {legs.length > 0 && <StatGrid stats={stats} />}
      <Text
        testID="journey-facts"
        variant="caption"
        color="textMuted"
        isCentered
        aria-live="polite"
      >
        {compact(facts).join(' · ')}
      </Text>
    </>
  );
}
