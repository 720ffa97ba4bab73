import type { GenerationSource } from '@model/generationRequest';
import type { InputMask, MapMode } from '@model/project';

import type { Generator, GeneratorParams, JobRunner } from './types';

function getSource(
  mode: MapMode,
  mask: InputMask | undefined,
  excerpt: GeneratorParams['excerpt'],
): GenerationSource {
  switch (mode) {
    case 'random':
    case 'planet':
      return { mode };
    case 'outline':
    case 'fromMap':
      if (!mask) throw new Error(`mode ${mode} requires a mask`);
      return { mode, mask };
    case 'planetRegion':
      if (!excerpt) throw new Error('mode planetRegion requires params.excerpt');
      return { mode, excerpt };
  }
}

export function createGenerator(jobRunner: JobRunner): Generator {
  return {
    async run(mode, { nameLanguage, excerpt, ...params }, mask, onStage, signal) {
      const request = { ...getSource(mode, mask, excerpt), params, nameLanguage };
      return jobRunner.run('generateMap', request, { onProgress: onStage, signal });
    },
  };
}
