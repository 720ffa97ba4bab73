import { prepareRenderData } from '@cartography/renderData';
import { throwIfAborted } from '@model/errors';
import { GENERATION_STAGES } from '@model/generationRequest';
import { SILENT_CONTEXT } from '@model/jobContext';
import type { Generator } from '@services/types';

import { createTinyMap } from './tinyMap';

/** Returns the tiny map. It fails with `error`; if `isSlow`, it runs until it is cancelled. */
export function createFakeGenerator({
  error,
  isSlow,
}: { error?: Error; isSlow?: boolean } = {}): Generator {
  return {
    async run(_mode, _params, _mask, onStage, signal) {
      for (const [index, stage] of GENERATION_STAGES.entries()) {
        onStage({ stage, fraction: index / GENERATION_STAGES.length });
        if (isSlow && !signal.aborted)
          await new Promise((resolve) => signal.addEventListener('abort', resolve));
        throwIfAborted(signal);
      }
      if (error) throw error;
      const map = createTinyMap();
      return { name: 'Tiny Isle', map, renderData: prepareRenderData(map, SILENT_CONTEXT) };
    },
  };
}
