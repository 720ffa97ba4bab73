import { sum } from 'es-toolkit';

import {
  GENERATION_STAGES,
  type GeneratedMap,
  type GenerationProgress,
  type GenerationRequest,
  type GenerationStage,
} from '@model/generationRequest';
import type { JobContext } from '@model/jobContext';

import { simulateClimate } from './climate/simulateClimate';
import { collidePlates } from './collision/collidePlates';
import { createRandomMode } from './continentMode';
import { erodeTerrain } from './erosion/erodeTerrain';
import { formRocks } from './geology/formRocks';
import { createMaskMode } from './maskMode';
import { createPlanetMode } from './planet/planetMode';
import { createRegionMode } from './planet/region/regionMode';
import { simulatePlates } from './plates/simulatePlates';
import { completeTerrain } from './rivers/completeTerrain';
import { buildRoads } from './roads/buildRoads';
import { settleWorld } from './settlement/settleWorld';
import type { GenerationMode, PhysicalWorld, StageContext, Stages } from './types';

const DEFAULT_STAGES: Stages = {
  plates: simulatePlates,
  collision: collidePlates,
  geology: formRocks,
  climate: simulateClimate,
  erosion: erodeTerrain,
  rivers: completeTerrain,
  settlement: settleWorld,
  roads: buildRoads,
};

/** Each stage's share of the progress bar, in percent: roughly its share of the time. */
const STAGE_PERCENTAGES: Record<GenerationStage, number> = {
  plates: 8,
  collision: 6,
  geology: 2,
  climate: 3,
  erosion: 45,
  rivers: 12,
  settlement: 18,
  roads: 6,
};

interface Pipeline {
  stages: Stages;
  /** Reports that `stage` has begun, and returns its context. */
  startStage: (stage: GenerationStage) => StageContext;
}

/** Runs all eight stages. The same request gives the same map on every engine. */
export function generateWorld(
  request: GenerationRequest,
  context: JobContext<GenerationProgress>,
): GeneratedMap {
  const pipeline = createPipeline(request, context);
  const { stages, startStage } = pipeline;
  const world = runPhysicalStages(pipeline);
  const settled = stages.settlement(startStage('settlement'), world);
  return stages.roads(startStage('roads'), settled);
}

/** Runs the six stages that precede Settlement. */
export function generatePhysicalWorld(
  request: GenerationRequest,
  context: JobContext<GenerationProgress>,
): PhysicalWorld {
  return runPhysicalStages(createPipeline(request, context));
}

function runPhysicalStages({ stages, startStage }: Pipeline): PhysicalWorld {
  const plateState = stages.plates(startStage('plates'));
  const tectonics = stages.collision(startStage('collision'), plateState);
  const geology = stages.geology(startStage('geology'), tectonics);
  const climate = stages.climate(startStage('climate'), tectonics);
  const coarseWorld = { plateState, tectonics, geology, climate };
  const surface = stages.erosion(startStage('erosion'), coarseWorld);
  return stages.rivers(startStage('rivers'), coarseWorld, surface);
}

function createMode(request: GenerationRequest): GenerationMode {
  if (request.mode === 'outline' || request.mode === 'fromMap') {
    return createMaskMode(request.mode, request.mask, request.params);
  }
  if (request.mode === 'planet') return createPlanetMode();
  if (request.mode === 'planetRegion') return createRegionMode(request.excerpt);
  return createRandomMode(request.params);
}

function createPipeline(
  request: GenerationRequest,
  context: JobContext<GenerationProgress>,
): Pipeline {
  const { stages, ...setup } = createMode(request);
  const { throwIfCancelled } = context;
  const startStage = (stage: GenerationStage): StageContext => {
    const earlierStages = GENERATION_STAGES.slice(0, GENERATION_STAGES.indexOf(stage));
    const startPercentage = sum(earlierStages.map((earlier) => STAGE_PERCENTAGES[earlier]));
    const reportProgress: StageContext['reportProgress'] = (stageFraction, frame) => {
      throwIfCancelled();
      const fraction = (startPercentage + stageFraction * STAGE_PERCENTAGES[stage]) / 100;
      context.reportProgress(frame ? { stage, fraction, frame } : { stage, fraction });
    };
    reportProgress(0);
    return { ...setup, request, reportProgress, throwIfCancelled };
  };
  return { stages: { ...DEFAULT_STAGES, ...stages }, startStage };
}
