import { Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { Point } from '@model/geometry';
import type { InputMode } from '@model/project';
import { useInputDraft } from '@store/inputDraftStore';
import { MASK_COLORS } from '@theme/maskColors';

const BRUSH_COLORS = {
  pen: MASK_COLORS.penStroke,
  eraser: MASK_COLORS.sea,
  mountain: MASK_COLORS.mountain,
};

/** The quadratic spline that `smoothStroke` approximates, as an SVG path. */
function createPathData(points: Point[]): string {
  const curves = points.map(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${points[0].join(' ')}${curves.join('')}`;
}

/** The strokes that the mask does not contain yet. Only this layer renders while a finger moves. */
export function StrokeLayer({ mode }: { mode: InputMode }): ReactElement {
  const pendingEdits = useInputDraft(mode, (draft) => draft.pendingEdits);
  const activeStroke = useInputDraft(mode, (draft) => draft.activeStroke);
  const strokes = [...pendingEdits, activeStroke].filter((edit) => edit?.type === 'stroke');
  return (
    <>
      {strokes.map(({ brush, points, radius }, index) => (
        <Path
          key={index}
          path={createPathData(points)}
          color={BRUSH_COLORS[brush]}
          style="stroke"
          strokeWidth={2 * radius}
          strokeCap="round"
          strokeJoin="round"
        />
      ))}
    </>
  );
}
