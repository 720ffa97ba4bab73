import { randomInt } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { applyOperations, type EditOperation } from '@editing/operations';
import { changeSeaLevel } from '@editing/seaLevel';
import { setVillageDensity } from '@editing/settlements';
import { JSON_SECTIONS } from '@export/formats';
import { exportJson } from '@export/jsonExport';
import { generateWorld } from '@generation/pipeline';
import { createPlanetExcerpt } from '@generation/planet/region/createExcerpt';
import type { GenerationSource } from '@model/generationRequest';
import { SILENT_CONTEXT } from '@model/jobContext';
import { MAX_SEED } from '@model/limits';
import type { GenParams } from '@model/project';
import type { WorldMap } from '@model/worldMap';
import { encodeArrays } from '@storage/mapFiles';

import { readOperationsFile } from './operationsFile';
import { parseOptions, type Options } from './options';
import { readImageMask } from './readImageMask';
import { renderPng } from './renderPng';

async function createSource(
  { mode, image, region, nameLanguage }: Options,
  params: GenParams,
): Promise<GenerationSource> {
  if (mode === 'random' || mode === 'planet') return { mode };
  if (mode !== 'planetRegion') {
    if (!image) throw new Error(`--mode=${mode} requires --image`);
    return { mode, mask: (await readImageMask(image, mode)).mask };
  }
  if (!region) throw new Error('--mode=planetRegion requires --region');
  const planet = generateWorld({ mode: 'planet', params, nameLanguage }, SILENT_CONTEXT).map;
  return { mode, excerpt: createPlanetExcerpt(planet, region) };
}

function applyEdits(
  generatedMap: WorldMap,
  options: Options,
  operations: EditOperation[],
): WorldMap {
  const {
    seaLevel,
    regeneratePolitics: shouldRegeneratePolitics = false,
    villageDensity,
  } = options;
  let map = generatedMap;
  if (seaLevel !== 0 || shouldRegeneratePolitics)
    map = changeSeaLevel(map, { seaLevel, shouldRegeneratePolitics }, SILENT_CONTEXT);
  if (villageDensity) map = setVillageDensity(map, villageDensity, SILENT_CONTEXT);
  return applyOperations(map, operations);
}

async function generateMapFiles(options: Options): Promise<void> {
  const { mode, size, massifStrength, inlandRanges, nameLanguage, style, outputDirectory } =
    options;
  const operations = options.operationsFile ? readOperationsFile(options.operationsFile) : [];
  const seed = options.seed ?? randomInt(MAX_SEED + 1);
  const params = { seed, size, massifStrength, inlandRanges, windDirDeg: options.windDirection };
  const generated = generateWorld(
    { ...(await createSource(options, params)), params, nameLanguage },
    SILENT_CONTEXT,
  );
  const map = applyEdits(generated.map, options, operations);

  const files = encodeArrays(map.terrain.layers);
  files['map.json'] = exportJson(
    { project: { name: generated.name, mode }, map, sections: JSON_SECTIONS },
    SILENT_CONTEXT,
  ).content;
  if (style)
    files[`${style}.png`] = await renderPng(map, generated.name, style, Number(options.scale));

  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, content] of Object.entries(files))
    writeFileSync(join(outputDirectory, name), content);
  console.log(`Wrote ${generated.name} (seed ${seed}) to ${outputDirectory}`);
}

generateMapFiles(parseOptions()).catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
