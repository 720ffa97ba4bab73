import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CameraPose } from '@components/map/cameraMath';
import type { RegionRect } from '@model/geometry';

export type TabParamList = {
  Library: undefined;
  Create: undefined;
  Settings: undefined;
};

/** Outline and From Map take their mask from the mask draft store. */
export type ParametersParams =
  | { mode: 'random' | 'planet' | 'outline' | 'fromMap' }
  | { mode: 'planetRegion'; planetId: string; regionRect: RegionRect }
  | { regenerateProjectId: string };

/** Every screen but the three tabs lies above them on this stack, which hides the tab bar. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  OutlineInput: undefined;
  FromMapInput: undefined;
  Parameters: ParametersParams;
  Progress: undefined;
  MapViewer: { projectId: string };
  /** Lies above the Map Viewer whose map it edits. */
  EditRegions: { pose?: CameraPose };
  PlanetViewer: { projectId: string };
  CrashReport: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
