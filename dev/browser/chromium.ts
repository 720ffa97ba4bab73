import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // Skia needs WebGL 2, which headless Chromium provides only through SwiftShader.
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      // The rest of the page draws three times faster without that emulated GPU.
      '--disable-gpu-compositing',
      '--disable-gpu-rasterization',
    ],
  };
}

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

/** Keeps a source file that is saved during an automated run from reloading the app. */
export async function disableHotReload(page: Page): Promise<void> {
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
}
