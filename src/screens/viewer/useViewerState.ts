import { useMemo, useState } from 'react';

import type { MapTap } from '@components/map/MapCanvas';
import type { Camera } from '@components/map/useCamera';
import type { Point } from '@model/geometry';
import type { EntityRef, WorldMap } from '@model/worldMap';
import type { Highlight } from '@rendering/highlights';
import {
  useCampaignTools,
  type CampaignTool,
  type CampaignTools,
} from '@screens/campaign/useCampaignTools';

import { getSelectionHighlights } from './selectionView';
import { useSelection, type Selection } from './useSelection';

export type SheetName = 'style' | 'search' | 'seaLevel' | 'settlements' | 'export' | 'info';

export interface ViewerState {
  sheetName: SheetName | undefined;
  selection: Selection;
  campaign: CampaignTools;
  highlights: Highlight[];
  openSheet: (sheetName: SheetName) => void;
  closeSheet: () => void;
  openTool: (tool: CampaignTool) => void;
  showEntity: (ref: EntityRef) => void;
  handleTap: (tap: MapTap) => void;
  handleLongPress: (point: Point) => void;
}

/** Keeps one sheet open at a time, and decides what a touch on the map means. */
export function useViewerState(map: WorldMap, camera: Camera): ViewerState {
  const [sheetName, setSheetName] = useState<SheetName>();
  const selection = useSelection(map, camera);
  const campaign = useCampaignTools(map);
  const highlights = useMemo(
    () => [...getSelectionHighlights(map, selection.entity), ...campaign.highlights],
    [map, selection.entity, campaign.highlights],
  );
  const closeSheet = (): void => setSheetName(undefined);

  return {
    sheetName,
    selection,
    campaign,
    highlights,
    closeSheet,
    openSheet: (nextSheetName) => {
      selection.clearSelection();
      campaign.setTool(undefined);
      setSheetName(nextSheetName);
    },
    openTool: (tool) => {
      closeSheet();
      // The other tools change the selected place, whose card returns when they close.
      if (tool.name === 'travel') selection.clearSelection();
      campaign.setTool(tool);
    },
    showEntity: (ref) => {
      closeSheet();
      selection.showEntity(ref);
    },
    handleTap: (tap) => {
      if (campaign.tool) campaign.handleTap(tap);
      else if (sheetName === 'style') closeSheet();
      else if (!sheetName && !selection.isRenaming) selection.handleTap(tap);
    },
    handleLongPress: (point) => {
      if (sheetName || campaign.tool || selection.isRenaming) return;
      selection.clearSelection();
      campaign.handleLongPress(point);
    },
  };
}
