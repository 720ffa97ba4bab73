import type { GenerationSource } from '@model/generationRequest';
import type { InputMask, MapMode } from '@model/project';

import type { Generator, GeneratorParams, JobRunner } from './types';

function getSource(
  mode: MapMode,
  mask: InputMask | undefined,
  region: GeneratorParams['region'],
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
      if (!region) throw new Error('mode planetRegion requires params.region');
      return { mode, ...region };
  }
}

export function createGenerator(jobRunner: JobRunner): Generator {
  return {
    async run(mode, { nameLanguage, region, ...params }, mask, onStage, signal) {
      const request = { ...getSource(mode, mask, region), params, nameLanguage };
      return jobRunner.run('generateMap', request, { onProgress: onStage, signal });
    },
  };
}
