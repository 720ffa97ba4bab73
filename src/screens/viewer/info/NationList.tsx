import { sortBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@components/Row';
import { RowGroup } from '@components/RowGroup';
import { Section } from '@components/Section';
import { getById } from '@model/memoize';
import { getUnitStatistics } from '@model/statistics';
import type { WorldMap } from '@model/worldMap';
import { RADIUS, SPACING } from '@theme/tokens';

import { formatMinerals } from '../describeEntity';

interface NationListProps {
  map: WorldMap;
  onSelectCountry: (countryId: number) => void;
}

/** Each nation with its capital, population and mines, the most populous first. */
export function NationList({ map, onSelectCountry }: NationListProps): ReactElement {
  const { t } = useTranslation();
  const nations = useMemo(() => {
    const countries = map.politics.countries.map((country) => ({
      ...country,
      ...getUnitStatistics(map, 'country', country.id),
    }));
    return sortBy(countries, [(country) => -country.population, 'id']);
  }, [map]);

  return (
    <Section title={t('viewer.info.nations', { count: nations.length })}>
      <RowGroup>
        {nations.map(({ id, name, color, capitalSettlementId, population, minedKinds }) => {
          const capital = getById(map.politics.settlements, capitalSettlementId);
          const capitalText = t('viewer.info.capital', { name: capital.name });
          const peopleText = t('viewer.info.people', { count: population });
          const minesText =
            minedKinds.length > 0
              ? t('viewer.info.mines', { minerals: formatMinerals(minedKinds) })
              : t('viewer.info.noMines');
          return (
            <Row
              key={id}
              testID="nation-row"
              leading={<View style={[styles.colorBar, { backgroundColor: color }]} />}
              title={name}
              description={`${peopleText} · ${capitalText}\n${minesText}`}
              hasChevron
              onPress={() => onSelectCountry(id)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  colorBar: { width: SPACING.md, alignSelf: 'stretch', borderRadius: RADIUS.round },
});
