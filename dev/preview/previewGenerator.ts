import { delay } from 'es-toolkit';

import { createAppError, throwIfAborted } from '@model/errors';
import type { GenerationProgress } from '@model/generationRequest';
import type { Generator } from '@services/types';

const SLOW_REPORT_INTERVAL_MS = 500;
const LOWLAND_HEIGHT_SHARE = 0.05;

/** Replays the real progress reports at the pace of a slow phone. */
function createSlowGenerator(generator: Generator): Generator {
  return {
    async run(mode, params, mask, onStage, signal) {
      const reports: GenerationProgress[] = [];
      const result = await generator.run(
        mode,
        params,
        mask,
        (report) => reports.push(report),
        signal,
      );
      for (const report of reports) {
        onStage(report);
        await delay(SLOW_REPORT_INTERVAL_MS);
        throwIfAborted(signal);
      }
      return result;
    },
  };
}

/** Fails the first run only, so that Retry succeeds. */
function createFailingGenerator(generator: Generator, error: Error): Generator {
  let runCount = 0;
  return {
    run: (...runArguments) =>
      runCount++ === 0 ? Promise.reject(error) : generator.run(...runArguments),
  };
}

/** Lowers the land, though not its picture, so that the sea can flood all of it from the west. */
function createLowlandGenerator(generator: Generator): Generator {
  return {
    async run(...runArguments) {
      const result = await generator.run(...runArguments);
      const { elevation } = result.map.terrain.layers;
      const { width } = result.map.grid;
      elevation.forEach((height, cellIndex) => {
        const eastShare = (cellIndex % width) / width;
        if (height > 0) elevation[cellIndex] = height * LOWLAND_HEIGHT_SHARE * eastShare ** 3;
      });
      return result;
    },
  };
}

/** Applies the query parameter `generator`: slow, lowland, failing or outOfMemory. */
export function createPreviewGenerator(generator: Generator, query: URLSearchParams): Generator {
  switch (query.get('generator')) {
    case 'slow':
      return createSlowGenerator(generator);
    case 'lowland':
      return createLowlandGenerator(generator);
    case 'failing':
      return createFailingGenerator(generator, new Error('Simulated generator failure'));
    case 'outOfMemory':
      return createFailingGenerator(
        generator,
        createAppError('outOfMemory', 'Simulated allocation failure'),
      );
    default:
      return generator;
  }
}
