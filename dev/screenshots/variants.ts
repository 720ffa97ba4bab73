import type { Page } from '@playwright/test';

/** The system settings that change cheaply while the app keeps its state. */
export interface Variant {
  theme: 'light' | 'dark';
  fontScale: string;
}

/** A theme changes no layout, so further font scales are combined with the first theme only. */
export function listVariants(
  themes: Variant['theme'][],
  [firstScale, ...otherScales]: string[],
): Variant[] {
  return [
    ...themes.map((theme) => ({ theme, fontScale: firstScale })),
    ...otherScales.map((fontScale) => ({ theme: themes[0], fontScale })),
  ];
}

export async function applyVariant(page: Page, { theme, fontScale }: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  await page.evaluate((scale) => screenshotTools.setFontScale(scale), fontScale);
  await page.evaluate(() => screenshotTools.waitUntilStill());
}
