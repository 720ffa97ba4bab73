import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { searchMap } from '@cartography/search';
import { Notice } from '@components/Notice';
import { RowGroup } from '@components/RowGroup';
import { Section } from '@components/Section';
import { Sheet } from '@components/Sheet';
import { TextField } from '@components/TextField';
import type { EntityRef, WorldMap } from '@model/worldMap';
import { SPACING } from '@theme/tokens';

import { EntityRow } from '../EntityRow';

const MAX_RESULT_COUNT = 25;
/** The content always fills the sheet, so that the field stays still as results come and go. */
const CONTENT_HEIGHT_SHARE = 0.8;

interface SearchProps {
  map: WorldMap;
  onShowEntity: (entity: EntityRef) => void;
}

export function SearchSheet({
  onClose,
  ...searchProps
}: SearchProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose} title={t('viewer.search.title')}>
      <SearchForm {...searchProps} />
    </Sheet>
  );
}

function listCapitals({ politics }: WorldMap): EntityRef[] {
  return politics.countries
    .slice(0, MAX_RESULT_COUNT)
    .map((country) => ({ kind: 'settlement', id: country.capitalSettlementId }));
}

function SearchForm({ map, onShowEntity }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const minHeight = useWindowDimensions().height * CONTENT_HEIGHT_SHARE;
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const entities = useMemo(
    () => (query === '' ? listCapitals(map) : searchMap(map, query, MAX_RESULT_COUNT)),
    [map, query],
  );

  return (
    <View style={[styles.form, { minHeight }]}>
      <TextField
        testID="search-field"
        label={t('viewer.search.title')}
        isLabelHidden
        icon="search"
        placeholder={t('viewer.search.placeholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => searchMap(map, text, 1).forEach((entity) => onShowEntity(entity))}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      {entities.length === 0 ? (
        <Notice icon="search" tone="textMuted" message={t('viewer.search.noResults', { query })} />
      ) : (
        <Section title={t(query === '' ? 'viewer.search.suggestions' : 'viewer.search.results')}>
          <RowGroup>
            {entities.map((entity) => (
              <EntityRow
                key={`${entity.kind}-${entity.id}`}
                map={map}
                entity={entity}
                onShowEntity={onShowEntity}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.lg } });
