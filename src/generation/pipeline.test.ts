import { createHash } from 'node:crypto';

import { uniq } from 'es-toolkit';

import { GENERATION_STAGES } from '@model/generationRequest';
import { findInvariantViolations } from '@model/invariants';
import { SILENT_CONTEXT } from '@model/jobContext';
import { DEFAULT_PARAMS } from '@model/project';

import { generateTestMap } from '../../test/fixtures/generateTestMap';
import { generatePhysicalWorld, generateWorld } from './pipeline';

function createRequest(overrides = {}) {
  return {
    mode: 'random',
    nameLanguage: 'en',
    params: { ...DEFAULT_PARAMS, seed: 42, size: 'small', ...overrides },
  };
}

function hashElevation({ terrain }) {
  return createHash('sha256').update(terrain.layers.elevation).digest('hex');
}

describe('a second run of the test map with Korean names', () => {
  const reports = [];
  const { map } = generateWorld(
    { ...createRequest(), nameLanguage: 'ko' },
    { ...SILENT_CONTEXT, reportProgress: (report) => reports.push(report) },
  );

  test('gives the same terrain', () => {
    expect(hashElevation(map)).toBe(hashElevation(generateTestMap()));
  });

  test('reports a frame for each of the eight stages, in order', () => {
    const stagesWithFrames = reports.filter(({ frame }) => frame).map(({ stage }) => stage);
    expect(uniq(stagesWithFrames)).toEqual(GENERATION_STAGES);
  });

  test('reports progress that never goes back', () => {
    const fractions = reports.map(({ fraction }) => fraction);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });
});

test('another seed gives other terrain', () => {
  const world = generatePhysicalWorld(createRequest({ seed: 43 }), SILENT_CONTEXT);
  expect(hashElevation(world)).not.toBe(hashElevation(generateTestMap()));
});

test('a cancellation during Erosion ends the run in that stage', () => {
  let currentStage;
  const context = {
    reportProgress: ({ stage }) => (currentStage = stage),
    throwIfCancelled: () => {
      if (currentStage === 'erosion') throw new Error('cancelled');
    },
  };
  expect(() => generateWorld(createRequest(), context)).toThrow('cancelled');
  expect(currentStage).toBe('erosion');
});

test.each([
  { seed: 0, massifStrength: 0, inlandRanges: 0, windDirDeg: 0 },
  { seed: 7, massifStrength: 0, inlandRanges: 10, windDirDeg: 70 },
  { seed: 1234, massifStrength: 100, inlandRanges: 0, windDirDeg: 200 },
  { seed: 0xffffffff, massifStrength: 100, inlandRanges: 10, windDirDeg: 359 },
])('the invariants hold for %j', (params) => {
  const { map } = generateWorld(createRequest(params), SILENT_CONTEXT);
  expect(findInvariantViolations(map)).toEqual([]);
});
