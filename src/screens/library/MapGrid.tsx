import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useHasLargeText } from '@components/fontScale';
import { Hint } from '@components/Hint';
import { useHasSideBars } from '@components/map/viewerLayout';
import { SPACING } from '@theme/tokens';

import { GridCell, type GridItem } from './GridCell';
import type { LibrarySheet } from './LibrarySheets';
import { CARD_MARGIN } from './MapCard';

/** In points. */
export const MAX_GRID_WIDTH = 1100;
const MIN_COLUMN_WIDTH = 220;

interface MapGridProps {
  items: GridItem[];
  onOpenSheet: (sheet: LibrarySheet) => void;
}

export function MapGrid({ items, onOpenSheet }: MapGridProps): ReactElement {
  const { t } = useTranslation();
  const gridWidth = Math.min(useWindowDimensions().width, MAX_GRID_WIDTH);
  // A phone in landscape needs smaller cards, to show a whole row with its names.
  const minColumnCount = (useHasSideBars() ? 4 : 2) / (useHasLargeText() ? 2 : 1);
  return (
    <View style={styles.grid}>
      <FlashList
        data={items}
        numColumns={Math.max(minColumnCount, Math.floor(gridWidth / MIN_COLUMN_WIDTH))}
        keyExtractor={(item) => ('project' in item ? item.project.id : item.id)}
        renderItem={({ item }) => <GridCell item={item} onOpenSheet={onOpenSheet} />}
        // A new or edited map moves to the top, where it must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <Hint id="libraryOptions" message={t('library.hint')} style={styles.hint} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen, so that its scroll indicator lies at the edge.
  grid: { flex: 1, marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter - CARD_MARGIN, paddingBottom: SPACING.xxl },
  hint: { margin: CARD_MARGIN },
});
