import { createRandomMap } from '../../dev/browser/createMap';

import { expect, shareScenario, test } from './fixtures';

/** Longer than any transition, at 60 Hz. */
const FRAME_COUNT = 40;

/** The distinct positions and opacities that an element has on screen, from its first frame. */
function recordAppearances(page, selector: string) {
  return page.evaluate(
    async ({ selector, frameCount }) => {
      const appearances = [];
      while (appearances.length < frameCount) {
        await new Promise(requestAnimationFrame);
        const element = document.querySelector(selector);
        const top = element?.getBoundingClientRect().top;
        // A sheet waits at the bottom edge until its content has been measured.
        if (top < window.innerHeight - 1)
          appearances.push(`${top} ${getComputedStyle(element.parentElement).opacity}`);
      }
      return [...new Set(appearances)];
    },
    { selector, frameCount: FRAME_COUNT },
  );
}

test.describe('with reduced motion', () => {
  const scenario = shareScenario(async (page) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.goto('/');
    await createRandomMap(page);
  });

  test('a sheet appears without sliding', async () => {
    const appearances = recordAppearances(scenario.page, '[role=dialog]');
    await scenario.page.getByTestId('toolbar-settlements').click();
    expect(await appearances).toHaveLength(1);
  });

  test('a toast appears without fading', async () => {
    const appearances = recordAppearances(scenario.page, '[role=status]');
    await scenario.page.getByTestId('fill-villages').click();
    expect(await appearances).toHaveLength(1);
  });
});
