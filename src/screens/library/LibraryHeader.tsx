import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/IconButton';
import { TabHeader } from '@components/TabHeader';
import { TextField } from '@components/TextField';
import { useBackHandler } from '@hooks/useBackHandler';

interface LibraryHeaderProps {
  mapCount: number;
  /** Undefined while the search field is closed. */
  query: string | undefined;
  onChangeQuery: (query: string | undefined) => void;
  onOpenOptions: () => void;
}

export function LibraryHeader({
  mapCount,
  query,
  onChangeQuery,
  onOpenOptions,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isSearching = query !== undefined;
  const closeSearch = (): void => onChangeQuery(undefined);
  useBackHandler(useIsFocused() && isSearching, closeSearch);

  if (isSearching) {
    return (
      <TextField
        testID="library-query"
        label={t('library.search.label')}
        placeholder={t('library.search.label')}
        isLabelHidden
        icon="search"
        value={query}
        onChangeText={onChangeQuery}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.close')}
            onPress={closeSearch}
          />
        }
      />
    );
  }
  if (mapCount === 0)
    return <TabHeader title={t('library.title')} subtitle={t('library.subtitle')} />;
  return (
    <TabHeader title={t('library.title')} subtitle={t('library.mapCount', { count: mapCount })}>
      <IconButton
        testID="library-search"
        icon="search"
        label={t('library.search.label')}
        onPress={() => onChangeQuery('')}
      />
      <IconButton
        testID="library-options"
        icon="options-outline"
        label={t('library.options')}
        onPress={onOpenOptions}
      />
    </TabHeader>
  );
}
