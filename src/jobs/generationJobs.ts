import { prepareRenderData, type RenderData } from '@cartography/renderData';
import { generateWorld } from '@generation/pipeline';
import type { GeneratedMap, GenerationProgress, GenerationRequest } from '@model/generationRequest';
import type { JobContext } from '@model/jobContext';

function generateMap(
  request: GenerationRequest,
  context: JobContext<GenerationProgress>,
): GeneratedMap & { renderData: RenderData } {
  const generated = generateWorld(request, context);
  return { ...generated, renderData: prepareRenderData(generated.map, context) };
}

export const GENERATION_JOBS = { generateMap, prepareRenderData };
