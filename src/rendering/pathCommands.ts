import type { PathCommand } from '@shopify/react-native-skia';

import { getControlPoint } from '@cartography/lines/curves';
import type { Line, Ring } from '@cartography/lines/projection';
import { getPointDistance } from '@grid/points';

import { PathVerb } from './skiaApi';

/** A shorter segment looks the same straight as curved, in screen points. */
const MIN_CURVED_LENGTH = 5;

/** Appends a smooth curve through every vertex, so that lines which share a vertex still meet. */
function appendCurve(commands: PathCommand[], line: Line, firstVerb: number): void {
  const lastIndex = line.length - 1;
  const isClosed = lastIndex > 2 && getPointDistance(line[0], line[lastIndex]) === 0;
  const leadIn = isClosed ? line[lastIndex - 1] : line.leadIn;
  const leadOut = isClosed ? line[1] : line.leadOut;
  commands.push([firstVerb, line[0][0], line[0][1]]);
  for (let index = 1; index <= lastIndex; index++) {
    const from = line[index - 1];
    const to = line[index];
    const deltaX = to[0] - from[0];
    const deltaY = to[1] - from[1];
    if (deltaX * deltaX + deltaY * deltaY < MIN_CURVED_LENGTH * MIN_CURVED_LENGTH) {
      commands.push([PathVerb.Line, to[0], to[1]]);
      continue;
    }
    const first = getControlPoint(index > 1 ? line[index - 2] : leadIn, from, to);
    const second = getControlPoint(index < lastIndex ? line[index + 1] : leadOut, to, from);
    commands.push([PathVerb.Cubic, first[0], first[1], second[0], second[1], to[0], to[1]]);
  }
}

export function getCurveCommands(lines: readonly Line[]): PathCommand[] {
  const commands: PathCommand[] = [];
  lines.forEach((line) => appendCurve(commands, line, PathVerb.Move));
  return commands;
}

export function getAreaCommands(rings: readonly Ring[]): PathCommand[] {
  const commands: PathCommand[] = [];
  for (const ring of rings) {
    ring.forEach((line, index) =>
      appendCurve(commands, line, index === 0 ? PathVerb.Move : PathVerb.Line),
    );
    commands.push([PathVerb.Close]);
  }
  return commands;
}

export function getPolylineCommands(lines: readonly Line[]): PathCommand[] {
  return lines.flatMap((line) =>
    line.map((point, index) => [index === 0 ? PathVerb.Move : PathVerb.Line, point[0], point[1]]),
  );
}
