import { range } from 'es-toolkit';

import { labelComponents } from '@grid/components';

import { dilateCells } from '../morphology';
import { type Axis, getAxes, listRuns, type Span } from './straightLines';
import type { InkMap } from './traceLand';

/** A line that ends within this share of the page from its edge is meant to run off the page. */
const MAX_EDGE_GAP_SHARE = 0.07;
/** A coast covers at least this share of the page on the axis along which it leaves. */
const MIN_EXTENT_SHARE = 0.4;
/** In cells. The end of a line is a single stroke over this length, unlike the side of a loop. */
const END_LENGTH = 10;
/** In cells. A wider end is a solid or hatched shape. This allows for waterlines along a coast. */
const MAX_END_WIDTH = 16;

/** For each label, its runs across the axis at each position along it that has any. */
function listCrossSections(
  axis: Axis,
  isInk: Uint8Array,
  labels: Int32Array,
): Map<number, Span[]>[] {
  const sectionsByLabel = new Map<number, Map<number, Span[]>>();
  for (let along = 0; along < axis.length; along++) {
    for (const run of listRuns(isInk, 1, axis, along)) {
      const label = labels[along * axis.alongStride + run.start * axis.acrossStride];
      const sections = sectionsByLabel.get(label) ?? new Map<number, Span[]>();
      sections.set(along, [...(sections.get(along) ?? []), run]);
      sectionsByLabel.set(label, sections);
    }
  }
  return Array.from(sectionsByLabel.values());
}

/** The indices of the cells that continue long lines which stop just short of the page's edge. */
export function listCoastExtensions(inkMap: InkMap, threshold: number): number[] {
  const { levels, isMargin } = inkMap;
  const isStroke = levels.map((level, index) => (level >= threshold && !isMargin[index] ? 1 : 0));
  const isInk = dilateCells(inkMap, isStroke, 1, 1);
  const { labels } = labelComponents(inkMap, isInk, 4);

  /** `sections` starts at the end to extend. */
  function extendEnd(axis: Axis, sections: [along: number, runs: Span[]][]): number[] {
    const isLineEnd = sections
      .slice(0, END_LENGTH)
      .every(([, runs]) => runs[runs.length - 1].end - runs[0].start <= MAX_END_WIDTH);
    if (!isLineEnd || sections[END_LENGTH][1].length > 1) return [];
    // The first section holds only the dilation.
    const [[tip], [start, [run]]] = sections;
    const step = tip - start;
    const across = Math.floor((run.start + run.end - 1) / 2);
    const indices = range(start, step > 0 ? axis.length : -1, step)
      .map((along) => along * axis.alongStride + across * axis.acrossStride)
      .filter((index) => !isMargin[index]);
    return indices.length <= axis.length * MAX_EDGE_GAP_SHARE ? indices : [];
  }

  return getAxes(inkMap).flatMap((axis) =>
    listCrossSections(axis, isInk, labels)
      .filter(({ size }) => size > Math.max(END_LENGTH, axis.length * MIN_EXTENT_SHARE))
      .flatMap((sections) => [
        ...extendEnd(axis, Array.from(sections)),
        ...extendEnd(axis, Array.from(sections).reverse()),
      ]),
  );
}
