import { Circle, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { InputMode } from '@model/project';
import { hasManualWork, useInputDraft } from '@store/inputDraftStore';
import { MASK_COLORS } from '@theme/maskColors';

/** An island's coast that stops just short of its start, in cells. */
const GUIDE_START = { x: 330, y: 250 };
const GUIDE_PATH =
  `M${GUIDE_START.x} ${GUIDE_START.y}C380 170 470 175 530 215S690 170 745 250` +
  'S720 360 760 430S700 580 610 550S480 630 410 565S250 520 265 430S330 350 305 300';

/** Suggests the first gesture on a blank canvas. */
export function LoopGuide({ mode }: { mode: InputMode }): ReactElement | null {
  const isBlank = useInputDraft(
    mode,
    (draft) =>
      !draft.source &&
      !draft.activeStroke &&
      draft.pendingEdits.length === 0 &&
      !hasManualWork(draft),
  );
  if (!isBlank) return null;
  return (
    <Group color={MASK_COLORS.guide} opacity={0.75}>
      <Path path={GUIDE_PATH} style="stroke" strokeWidth={7} strokeCap="round">
        <DashPathEffect intervals={[14, 20]} />
      </Path>
      <Circle c={GUIDE_START} r={18} />
    </Group>
  );
}
