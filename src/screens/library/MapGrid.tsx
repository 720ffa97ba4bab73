import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Hint } from '@components/Hint';
import { Icon, type IconName } from '@components/Icon';
import { useFormatters } from '@hooks/useFormatters';
import { useTheme } from '@hooks/useTheme';
import { getViewerRouteName } from '@navigation/viewerRoutes';
import type { UnreadableProject } from '@storage/types';
import { getTint, SPACING, type Tone } from '@theme/tokens';

import type { LibraryEntry } from './libraryQueries';
import type { LibrarySheet } from './LibrarySheets';
import { CARD_MARGIN, MapCard } from './MapCard';
import { MapThumbnail, THUMBNAIL_ASPECT_RATIO } from './MapThumbnail';

/** In points. */
export const MAX_GRID_WIDTH = 1100;
const MIN_COLUMN_WIDTH = 220;
const MIN_COLUMN_COUNT = 2;

type GridItem = LibraryEntry | UnreadableProject;

interface MapGridProps {
  items: GridItem[];
  onOpenSheet: (sheet: LibrarySheet) => void;
}

export function MapGrid({ items, onOpenSheet }: MapGridProps): ReactElement {
  const { t } = useTranslation();
  const gridWidth = Math.min(useWindowDimensions().width, MAX_GRID_WIDTH);
  return (
    <View style={styles.grid}>
      <FlashList
        data={items}
        numColumns={Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_COLUMN_WIDTH))}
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

function GridCell({
  item,
  onOpenSheet,
}: Pick<MapGridProps, 'onOpenSheet'> & { item: GridItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  if (!('project' in item)) {
    const openSheet = (): void => onOpenSheet({ kind: 'unreadable', project: item });
    return (
      <MapCard
        picture={<ProblemPicture icon="warning" tone="danger" />}
        title={t(`library.problems.${item.reason}`)}
        caption={t('library.problems.unreadable')}
        captionTone="danger"
        onPress={openSheet}
        onOpenOptions={openSheet}
      />
    );
  }

  const { project, kindLabel } = item;
  if (project.status !== 'ready') {
    const openSheet = (): void => onOpenSheet({ kind: 'failed', project });
    const problem = project.failureReason === 'interrupted' ? 'interrupted' : 'failed';
    return (
      <MapCard
        picture={<ProblemPicture icon="refresh-circle" tone="warning" />}
        title={t('library.untitled')}
        caption={t(`library.problems.${problem}`)}
        captionTone="warning"
        onPress={openSheet}
        onOpenOptions={openSheet}
      />
    );
  }

  return (
    <MapCard
      picture={<MapThumbnail project={project} />}
      title={project.name}
      caption={`${kindLabel} · ${formatDate(project.updatedAt)}`}
      onPress={() => navigation.navigate(getViewerRouteName(project), { projectId: project.id })}
      onOpenOptions={() => onOpenSheet({ kind: 'actions', entry: item })}
    />
  );
}

function ProblemPicture({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.problemPicture, { backgroundColor: getTint(colors[tone]) }]}>
      <Icon name={icon} size={40} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen, so that its scroll indicator lies at the edge.
  grid: { flex: 1, marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter - CARD_MARGIN, paddingBottom: SPACING.xxl },
  hint: { margin: CARD_MARGIN },
  problemPicture: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
