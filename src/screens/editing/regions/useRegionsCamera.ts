import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { CameraPose, ViewArea } from '@components/map/cameraMath';
import type { Camera } from '@components/map/useCamera';
import { useMapCamera } from '@components/map/useMapCamera';
import { useViewerArea } from '@components/map/viewerLayout';
import { adaptPose } from '@screens/viewer/overviewPose';
import { returnPoseToViewer } from '@screens/viewer/returnedPose';
import { useAdaptivePose } from '@screens/viewer/useAdaptivePose';
import { useOpenMap } from '@store/mapStore';

/** A camera that continues from the Map Viewer's `viewerPose`, and returns its view on leaving. */
export function useRegionsCamera(area: ViewArea | undefined, viewerPose?: CameraPose): Camera {
  const navigation = useNavigation();
  const { project, map } = useOpenMap();
  const viewerArea = useViewerArea();
  const editorArea = area ?? viewerArea;
  const camera = useMapCamera(map.grid, editorArea, viewerPose);
  useAdaptivePose(camera, map, 'political', editorArea);

  const returnPose = useEffectEvent(() => {
    const areas = { from: editorArea, to: viewerArea };
    returnPoseToViewer(adaptPose(map, project.viewSettings.style, camera.getTargetPose(), areas));
  });
  useEffect(() => navigation.addListener('beforeRemove', () => returnPose()), [navigation]);
  return camera;
}
