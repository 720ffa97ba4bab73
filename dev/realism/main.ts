import { program } from 'commander';
import { median } from 'es-toolkit';

import { generatePhysicalWorld, generateWorld } from '@generation/pipeline';
import type { GenerationRequest } from '@model/generationRequest';
import { SILENT_CONTEXT, type JobContext } from '@model/jobContext';

import { addSeedOptions, createSeedRequests, type SeedOptions } from '../seedOptions';
import { LAND_MEASURES } from './landMeasures';
import type { Measure } from './measure';
import { PEOPLE_MEASURES } from './peopleMeasures';

const DEFAULT_SEED_COUNT = 20;
const SIGNIFICANT_DIGIT_COUNT = 3;

function printRows<Subject>(
  requests: GenerationRequest[],
  generateSubject: (request: GenerationRequest, context: JobContext<unknown>) => Subject,
  measures: Measure<Subject>[],
): void {
  const valuesBySeed = requests.map((request) => {
    const subject = generateSubject(request, SILENT_CONTEXT);
    return measures.map(({ compute }) => compute(subject));
  });
  measures.forEach(({ name, min, max }, measureIndex) => {
    const values = valuesBySeed.map((seedValues) => seedValues[measureIndex]);
    const target = max === Infinity ? `at least ${min}` : `${min}–${max}`;
    const figures = [Math.min(...values), median(values), Math.max(...values)].map((value) =>
      value.toPrecision(SIGNIFICANT_DIGIT_COUNT),
    );
    const inRangeCount = values.filter((value) => value >= min && value <= max).length;
    const cells = [name, target, ...figures, `${inRangeCount} of ${values.length}`];
    console.log(`| ${cells.join(' | ')} |`);
  });
}

function printTable(options: SeedOptions): void {
  const requests = createSeedRequests(options);
  console.log('| Measure | Target | Least | Median | Greatest | Seeds in range |');
  console.log('| --- | --- | --- | --- | --- | --- |');
  printRows(requests, generatePhysicalWorld, LAND_MEASURES);
  printRows(requests, generateWorld, PEOPLE_MEASURES);
}

addSeedOptions(program, DEFAULT_SEED_COUNT)
  .description('Measures maps made with the default parameters, and prints a Markdown table.')
  .action(printTable)
  .parse();
