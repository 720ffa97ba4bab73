import { useEffect } from 'react';
import { createStore } from 'zustand';

import type { CameraPose } from '@components/map/cameraMath';
import type { Camera } from '@components/map/useCamera';

// The back swipe and Android Back leave a screen without passing route parameters.
const poseStore = createStore<{ pose?: CameraPose }>(() => ({}));

/** Moves the camera of the Map Viewer that lies under the calling screen. */
export function returnPoseToViewer(pose: CameraPose): void {
  poseStore.setState({ pose });
}

export function useReturnedPose({ jumpTo }: Pick<Camera, 'jumpTo'>): void {
  useEffect(() => poseStore.subscribe(({ pose }) => pose && jumpTo(pose)), [jumpTo]);
}
