import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/EmptyState';
import { ErrorState } from '@components/ErrorState';
import { LoadingState } from '@components/LoadingState';
import { Screen } from '@components/Screen';
import { getErrorMessage } from '@i18n/errorMessage';
import { refreshLibrary, useLibraryStore } from '@store/libraryStore';
import { useSettingsStore } from '@store/settingsStore';

import { EmptyLibrary } from './EmptyLibrary';
import { LibraryHeader } from './LibraryHeader';
import { createEntries, searchEntries, sortProjects } from './libraryQueries';
import { LibrarySheets, type LibrarySheet } from './LibrarySheets';
import { MapGrid, MAX_GRID_WIDTH } from './MapGrid';
import { TransferSheet } from './TransferSheet';

export function LibraryScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { status, error, projects, unreadableProjects } = useLibraryStore();
  const sort = useSettingsStore((state) => state.librarySort);
  const [sheet, setSheet] = useState<LibrarySheet>();
  const [query, setQuery] = useState<string>();
  const appliedQuery = useDeferredValue(query);
  const mapCount = projects.length + unreadableProjects.length;

  useFocusEffect(useCallback(() => void refreshLibrary(), []));

  const entries = useMemo(
    () => createEntries(t, sortProjects(projects, sort, i18n.language)),
    [t, projects, sort, i18n.language],
  );
  const items = useMemo(
    () =>
      appliedQuery ? searchEntries(entries, appliedQuery) : [...unreadableProjects, ...entries],
    [entries, unreadableProjects, appliedQuery],
  );
  const hasGrid = status === 'ready' && items.length > 0;

  function renderContent(): ReactElement {
    if (hasGrid) return <MapGrid key={sort} items={items} onOpenSheet={setSheet} />;
    if (status === 'loading') return <LoadingState />;
    if (status === 'failed') {
      return (
        <ErrorState
          title={t('library.loadFailed')}
          message={getErrorMessage(error)}
          onRetry={refreshLibrary}
        />
      );
    }
    if (mapCount === 0) return <EmptyLibrary />;
    return (
      <EmptyState
        icon="search"
        tone="textMuted"
        title={t('library.search.noResultsTitle')}
        message={t('library.search.noResultsMessage')}
      />
    );
  }

  return (
    <>
      <Screen
        isScrollable={!hasGrid}
        maxWidth={MAX_GRID_WIDTH}
        header={
          <LibraryHeader
            mapCount={mapCount}
            query={query}
            onChangeQuery={setQuery}
            onOpenOptions={() => setSheet({ kind: 'options' })}
          />
        }
      >
        {renderContent()}
      </Screen>
      {sheet && <LibrarySheets sheet={sheet} onChange={setSheet} />}
      <TransferSheet />
    </>
  );
}
