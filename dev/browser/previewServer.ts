import { spawn } from 'node:child_process';

import { chromium } from '@playwright/test';
import { delay } from 'es-toolkit';

import { getLaunchOptions } from './chromium';
import { PREVIEW_URL } from './previewAddress';

const POLL_INTERVAL_MS = 500;
const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

function isServerRunning(): Promise<boolean> {
  return fetch(`${PREVIEW_URL}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Opens the app once, so that no later page waits for Metro's first bundle. */
async function buildFirstBundle(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  await page.goto(PREVIEW_URL, { waitUntil: 'commit' });
  await page.locator('#root > *').first().waitFor({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
  await browser.close();
}

/** Reuses a running `npm run dev`, or starts one that lasts as long as this process. */
export async function ensurePreviewServer(): Promise<void> {
  if (await isServerRunning()) return;
  const server = spawn(process.execPath, ['--import=tsx', 'dev/startDevServer.ts', '--localhost'], {
    env: { ...process.env, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  server.unref();
  process.on('exit', () => server.kill());
  while (!(await isServerRunning())) {
    if (server.exitCode !== null)
      throw new Error(`The dev server exited with code ${server.exitCode}`);
    await delay(POLL_INTERVAL_MS);
  }
  await buildFirstBundle();
}
