// This directory runs inside the page, as the global `screenshotTools`.
import { findControlFaults } from './controlFaults';
import { interceptLongTimers, pauseLongTimers, resumeLongTimers } from './longTimers';
import { findTextFaults } from './textFaults';
import { waitUntilStill } from './waitUntilStill';

function setFontScale(fontScale: string): void {
  const url = new URL(window.location.href);
  if (url.searchParams.get('fontScale') === fontScale) return;
  url.searchParams.set('fontScale', fontScale);
  window.history.replaceState(null, '', url);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

const tools = {
  findFaults: (): string[] => [...findTextFaults(), ...findControlFaults()],
  pauseLongTimers,
  resumeLongTimers,
  setFontScale,
  waitUntilStill,
};

declare global {
  const screenshotTools: typeof tools;
}

interceptLongTimers();
Object.assign(window, { screenshotTools: tools });
