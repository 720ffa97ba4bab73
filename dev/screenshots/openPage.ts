import { join } from 'node:path';

import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { memoize, once } from 'es-toolkit';
import { buildSync } from 'esbuild';

import { disableHotReload, PHONE_CONTEXT } from '../browser/chromium';
import { PREVIEW_URL } from '../browser/previewAddress';

export const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } },
  phone: { viewport: PHONE_CONTEXT.viewport, insets: { top: 47, bottom: 34 } },
  smallLandscape: { viewport: { width: 640, height: 360 }, insets: { top: 24, bottom: 16 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  tabletLandscape: { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

export type DeviceName = keyof typeof DEVICES;

const ACTION_TIMEOUT_MS = 45_000;

const bundlePageTools = once(() => {
  const entryPoints = [join(__dirname, 'page/index.ts')];
  return buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0].text;
});

/** Metro builds each bundle once, so a whole run shows one version of the source. */
const fetchBundle = memoize((url: string) => fetch(url).then((response) => response.text()));

/** A blank page with the storage of a fresh install, and with `screenshotTools`. */
export async function openPage(
  browser: Browser,
  device: DeviceName,
  options: BrowserContextOptions,
): Promise<Page> {
  const { viewport, insets } = DEVICES[device];
  const page = await browser.newPage({
    ...PHONE_CONTEXT,
    viewport,
    baseURL: PREVIEW_URL,
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(message.text());
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await disableHotReload(page);
  await page.addInitScript(bundlePageTools());
  await page.route(/\.bundle\?/, async (route) =>
    route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: await fetchBundle(route.request().url()),
    }),
  );
  return page;
}
