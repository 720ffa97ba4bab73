import type { PathCommand } from '@shopify/react-native-skia';
import { sumBy } from 'es-toolkit';

import { getControlPoint } from '@cartography/lines/curves';
import type { Line, Ring } from '@cartography/lines/projection';
import type { Point } from '@model/geometry';

import { PathVerb } from './skiaApi';

/** A shorter segment looks the same straight as curved, in screen points. */
const MIN_CURVED_LENGTH = 5;

function isClosed(line: Line): boolean {
  const last = line[line.length - 1];
  return line.length > 3 && line[0][0] === last[0] && line[0][1] === last[1];
}

function getLeadIn(line: Line): Point | undefined {
  return isClosed(line) ? line[line.length - 2] : line.leadIn;
}

function getLeadOut(line: Line): Point | undefined {
  return isClosed(line) ? line[1] : line.leadOut;
}

/** The cubic that ends at `line[index]`. */
function getCubicCommand(line: Line, index: number): PathCommand {
  const lastIndex = line.length - 1;
  const from = line[index - 1];
  const to = line[index];
  const first = getControlPoint(index > 1 ? line[index - 2] : getLeadIn(line), from, to);
  const second = getControlPoint(index < lastIndex ? line[index + 1] : getLeadOut(line), to, from);
  return [PathVerb.Cubic, first[0], first[1], second[0], second[1], to[0], to[1]];
}

/**
 * Writes one command per vertex from `offset`, and returns the offset after them. The curve passes
 * through every vertex, so that lines which share a vertex still meet.
 */
function writeCurve(
  commands: PathCommand[],
  offset: number,
  line: Line,
  firstVerb: number,
): number {
  let previousX = line[0][0];
  let previousY = line[0][1];
  commands[offset] = [firstVerb, previousX, previousY];
  for (let index = 1, count = line.length; index < count; index++) {
    const point = line[index];
    const x = point[0];
    const y = point[1];
    const squaredLength = (x - previousX) * (x - previousX) + (y - previousY) * (y - previousY);
    const isStraight = squaredLength < MIN_CURVED_LENGTH * MIN_CURVED_LENGTH;
    commands[offset + index] = isStraight ? [PathVerb.Line, x, y] : getCubicCommand(line, index);
    previousX = x;
    previousY = y;
  }
  return offset + line.length;
}

function countVertices(lines: readonly Line[]): number {
  return sumBy(lines, (line) => line.length);
}

export function getCurveCommands(lines: readonly Line[]): PathCommand[] {
  const commands = new Array<PathCommand>(countVertices(lines));
  let offset = 0;
  for (const line of lines) offset = writeCurve(commands, offset, line, PathVerb.Move);
  return commands;
}

export function getAreaCommands(rings: readonly Ring[]): PathCommand[] {
  const commands = new Array<PathCommand>(sumBy(rings, countVertices) + rings.length);
  let offset = 0;
  for (const ring of rings) {
    ring.forEach((line, index) => {
      offset = writeCurve(commands, offset, line, index === 0 ? PathVerb.Move : PathVerb.Line);
    });
    commands[offset++] = [PathVerb.Close];
  }
  return commands;
}

export function getPolylineCommands(lines: readonly Line[]): PathCommand[] {
  return lines.flatMap((line) =>
    line.map((point, index) => [index === 0 ? PathVerb.Move : PathVerb.Line, point[0], point[1]]),
  );
}
