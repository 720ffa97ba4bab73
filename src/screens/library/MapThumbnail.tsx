import { noop } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@components/Icon';
import { createThemedStyles } from '@hooks/useTheme';
import type { MapProject } from '@model/project';
import { MODE_APPEARANCE } from '@screens/create/modeAppearance';
import { getServices } from '@services/registry';

export const THUMBNAIL_ASPECT_RATIO = 4 / 3;

/** A recycled list cell never shows the previous map's picture. */
function useThumbnailUri(project: MapProject): string | undefined {
  const [thumbnail, setThumbnail] = useState<{ projectId: string; uri?: string }>();
  useEffect(() => {
    let isCurrent = true;
    getServices()
      .projectStore.getThumbnailUri(project)
      .then((uri) => isCurrent && setThumbnail({ projectId: project.id, uri }), noop);
    return () => {
      isCurrent = false;
    };
  }, [project]);
  return thumbnail?.projectId === project.id ? thumbnail.uri : undefined;
}

interface MapThumbnailProps {
  project: MapProject;
  style?: StyleProp<ViewStyle>;
}

/** The map's picture, over its mode's icon, which shows if the picture is missing. */
export function MapThumbnail({ project, style }: MapThumbnailProps): ReactElement {
  const styles = useStyles();
  const uri = useThumbnailUri(project);
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      <Icon name={MODE_APPEARANCE[project.mode].icon} size={32} color="outline" />
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceSunken,
    overflow: 'hidden',
  },
}));
