import { join } from 'node:path';

import { chromium, type Browser, type Page } from '@playwright/test';
import { Option, program } from 'commander';

import { UI_LANGUAGES } from '@i18n/languages';

import { getLaunchOptions } from '../browser/chromium';
import { ensurePreviewServer } from '../browser/previewServer';

import { DEVICES, openPage, type DeviceName } from './openPage';
import type { Scenario } from './scenario';
import { SCENARIOS } from './scenarios';
import { applyVariant, listVariants, type Variant } from './variants';

interface Options {
  outputDirectory: string;
  scenario: string;
  device: DeviceName[];
  language: string[];
  theme: Variant['theme'][];
  fontScale: string[];
  workers: string;
  motion: 'reduce' | 'no-preference';
  pixelRatio: string;
}

/** One walk through a scenario. A resize is slower, and an open dialog keeps its language. */
interface Run {
  scenario: Scenario;
  device: DeviceName;
  language: string;
}

/** Saves a screenshot, and prints its path and the faults that the page shows. */
async function saveScreenshot(page: Page, path: string): Promise<void> {
  await page.screenshot({ path, animations: 'disabled' });
  const faults = await page.evaluate(() => screenshotTools.findFaults());
  console.log([path, ...new Set(faults)].join('\n  '));
}

async function runScenario(browser: Browser, run: Run, options: Options): Promise<void> {
  const { scenario, device, language } = run;
  const variants = listVariants(options.theme, options.fontScale);
  const page = await openPage(browser, device, {
    locale: language,
    reducedMotion: options.motion,
    deviceScaleFactor: Number(options.pixelRatio),
  });

  async function captureState(stateName: string): Promise<void> {
    await page.evaluate(() => screenshotTools.pauseLongTimers());
    for (const variant of variants) {
      const { theme, fontScale } = variant;
      const name = `${scenario.name}-${stateName}.${device}-${theme}-${language}-${fontScale}x.png`;
      await applyVariant(page, variant);
      await saveScreenshot(page, join(options.outputDirectory, name));
    }
    if (variants.length > 1) await applyVariant(page, variants[0]);
    await page.evaluate(() => screenshotTools.resumeLongTimers());
  }

  try {
    await page.goto(`/?${scenario.query ?? ''}`);
    await applyVariant(page, variants[0]);
    await scenario.run(page, captureState);
  } catch (error) {
    console.error(`Scenario ${scenario.name} failed on ${device} in ${language}:`, error);
    process.exitCode = 1;
    await captureState('FAILED');
  } finally {
    await page.close();
  }
}

async function takeScreenshots(options: Options): Promise<void> {
  const scenarios = SCENARIOS.filter(({ name }) => new RegExp(options.scenario).test(name));
  if (scenarios.length === 0) program.error(`error: no scenario matches ${options.scenario}`);
  await ensurePreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  const runQueue = scenarios
    .flatMap((scenario) =>
      options.device.flatMap((device) =>
        options.language.map((language) => ({ scenario, device, language })),
      ),
    )
    .values();
  const workers = Array.from({ length: Number(options.workers) }, async () => {
    for (const run of runQueue) await runScenario(browser, run, options);
  });
  await Promise.all(workers);
  await browser.close();
}

function createListOption(flag: string, choices: readonly string[], defaultValue: string): Option {
  return new Option(`${flag} <values...>`).choices(choices).default([defaultValue]);
}

program
  .name('npm run screenshots --')
  .description(
    'Captures each state for each of the listed values, and reports unreadable text, ' +
      'small targets, and controls without a role, name or value.',
  )
  .requiredOption('--output-directory <directory>')
  .option('--scenario <pattern>', 'regular expression that selects scenarios', '')
  .addOption(createListOption('--device', Object.keys(DEVICES), 'phone'))
  .addOption(createListOption('--theme', ['light', 'dark'], 'light'))
  .addOption(createListOption('--language', UI_LANGUAGES, 'en'))
  .addOption(createListOption('--font-scale', ['1', '1.3', '2'], '1'))
  .addOption(
    new Option('--motion <setting>').choices(['reduce', 'no-preference']).default('reduce'),
  )
  .addOption(new Option('--pixel-ratio <ratio>').choices(['1', '2', '3']).default('1'))
  .addOption(new Option('--workers <count>').choices(['1', '2', '4', '8']).default('1'))
  .action(takeScreenshots)
  .parseAsync();
