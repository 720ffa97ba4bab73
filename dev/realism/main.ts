import { Option, program } from 'commander';
import { median, range } from 'es-toolkit';

import { generatePhysicalWorld, generateWorld } from '@generation/pipeline';
import type { GenerationRequest } from '@model/generationRequest';
import { SILENT_CONTEXT, type JobContext } from '@model/jobContext';
import { MAX_SEED } from '@model/limits';
import { DEFAULT_PARAMS, MAP_SIZES, type MapSize } from '@model/project';

import { createIntegerParser } from '../optionParsers';
import { LAND_MEASURES } from './landMeasures';
import type { Measure } from './measure';
import { PEOPLE_MEASURES } from './peopleMeasures';

const DEFAULT_SEED_COUNT = 20;
const SIGNIFICANT_DIGIT_COUNT = 3;

interface Options {
  size: MapSize;
  firstSeed: number;
  seedCount: number;
}

function printRows<Subject>(
  { size, firstSeed, seedCount }: Options,
  generateSubject: (request: GenerationRequest, context: JobContext<unknown>) => Subject,
  measures: Measure<Subject>[],
): void {
  const valuesBySeed = range(firstSeed, firstSeed + seedCount).map((seed) => {
    const params = { ...DEFAULT_PARAMS, size, seed };
    const subject = generateSubject({ mode: 'random', params, nameLanguage: 'en' }, SILENT_CONTEXT);
    return measures.map(({ compute }) => compute(subject));
  });
  measures.forEach(({ name, min, max }, measureIndex) => {
    const values = valuesBySeed.map((seedValues) => seedValues[measureIndex]);
    const target = max === Infinity ? `at least ${min}` : `${min}–${max}`;
    const figures = [Math.min(...values), median(values), Math.max(...values)].map((value) =>
      value.toPrecision(SIGNIFICANT_DIGIT_COUNT),
    );
    const inRangeCount = values.filter((value) => value >= min && value <= max).length;
    console.log(`| ${[name, target, ...figures, `${inRangeCount} of ${seedCount}`].join(' | ')} |`);
  });
}

function printTable(options: Options): void {
  console.log('| Measure | Target | Least | Median | Greatest | Seeds in range |');
  console.log('| --- | --- | --- | --- | --- | --- |');
  printRows(options, generatePhysicalWorld, LAND_MEASURES);
  printRows(options, generateWorld, PEOPLE_MEASURES);
}

program
  .description('Measures maps made with the default parameters, and prints a Markdown table.')
  .addOption(new Option('--size <size>').choices(MAP_SIZES).default(DEFAULT_PARAMS.size))
  .option(
    '--first-seed <seed>',
    'the first of the consecutive seeds',
    createIntegerParser(0, MAX_SEED),
    1,
  )
  .option(
    '--seed-count <count>',
    'the number of maps',
    createIntegerParser(1, MAX_SEED),
    DEFAULT_SEED_COUNT,
  )
  .action(printTable)
  .parse();
