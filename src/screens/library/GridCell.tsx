import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@components/Icon';
import { useFormatters } from '@hooks/useFormatters';
import { useTheme } from '@hooks/useTheme';
import { getViewerRouteName } from '@navigation/viewerRoutes';
import type { UnreadableProject } from '@storage/types';
import { getTint, type Tone } from '@theme/tokens';

import type { LibraryEntry } from './libraryQueries';
import type { LibrarySheet } from './LibrarySheets';
import { MapCard } from './MapCard';
import { MapThumbnail, THUMBNAIL_ASPECT_RATIO } from './MapThumbnail';

export type GridItem = LibraryEntry | UnreadableProject;

interface GridCellProps {
  item: GridItem;
  onOpenSheet: (sheet: LibrarySheet) => void;
}

/** The card of a finished, failed or unreadable map. */
export function GridCell({ item, onOpenSheet }: GridCellProps): ReactElement {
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

  // A region's label names its planet, and fills a line by itself.
  const separator = project.parentPlanetId ? '\n' : ' · ';
  return (
    <MapCard
      picture={<MapThumbnail project={project} />}
      title={project.name}
      caption={`${kindLabel}${separator}${formatDate(project.updatedAt)}`}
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
  problemPicture: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
