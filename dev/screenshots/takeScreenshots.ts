import { join } from 'node:path';

import { chromium, type Browser, type Page } from '@playwright/test';
import { Option, program } from 'commander';

import { UI_LANGUAGES } from '@i18n/languages';

import { disableHotReload, getLaunchOptions, PHONE_CONTEXT } from '../browser/chromium';
import { PREVIEW_URL } from '../browser/previewAddress';
import { ensurePreviewServer } from '../browser/previewServer';
import type { Scenario } from './scenario';
import { SCENARIOS } from './scenarios';
import { waitUntilStill } from './waitUntilStill';

const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
  phone: { viewport: PHONE_CONTEXT.viewport, insets: { top: 47, bottom: 34 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};
const ANIMATION_DELAY_MS = 400;
const ACTION_TIMEOUT_MS = 90_000;

interface Options {
  outputDirectory: string;
  scenario: string;
  device: keyof typeof DEVICES;
  theme: 'light' | 'dark';
  language: string;
  pixelRatio: string;
}

async function openPage(browser: Browser, options: Options): Promise<Page> {
  const { viewport, insets } = DEVICES[options.device];
  const page = await browser.newPage({
    ...PHONE_CONTEXT,
    viewport,
    baseURL: PREVIEW_URL,
    locale: options.language,
    colorScheme: options.theme,
    deviceScaleFactor: Number(options.pixelRatio),
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(message.text());
  });
  await disableHotReload(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

async function runScenario(browser: Browser, scenario: Scenario, options: Options): Promise<void> {
  const { outputDirectory, device, theme, language } = options;
  const page = await openPage(browser, options);

  async function capture(stateName: string): Promise<void> {
    const path = join(
      outputDirectory,
      `${scenario.name}-${stateName}.${device}-${theme}-${language}.png`,
    );
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await waitUntilStill(page);
    await page.screenshot({ path, animations: 'disabled' });
    console.log(path);
  }

  try {
    await page.goto(`/?${scenario.query ?? ''}`);
    await scenario.run(page, capture);
  } catch (error) {
    console.error(`Scenario ${scenario.name} failed:`, error);
    process.exitCode = 1;
    await capture('FAILED');
  } finally {
    await page.close();
  }
}

async function takeScreenshots(options: Options): Promise<void> {
  const scenarios = SCENARIOS.filter(({ name }) => new RegExp(options.scenario).test(name));
  if (scenarios.length === 0) program.error(`error: no scenario matches ${options.scenario}`);
  await ensurePreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  for (const scenario of scenarios) await runScenario(browser, scenario, options);
  await browser.close();
}

program
  .name('npm run screenshots --')
  .requiredOption('--output-directory <directory>')
  .option('--scenario <pattern>', 'regular expression that selects scenarios', '')
  .addOption(new Option('--device <name>').choices(Object.keys(DEVICES)).default('phone'))
  .addOption(new Option('--theme <name>').choices(['light', 'dark']).default('light'))
  .addOption(new Option('--language <code>').choices(UI_LANGUAGES).default('en'))
  .addOption(new Option('--pixel-ratio <ratio>').choices(['1', '2', '3']).default('1'))
  .action(takeScreenshots)
  .parseAsync();
