import type { Page } from '@playwright/test';

/** A walk through the app that starts on a fresh install. It finds controls by test id. */
export interface Scenario {
  name: string;
  /** The preview's query string, such as `generator=slow`. */
  query?: string;
  run: (page: Page, capture: (stateName: string) => Promise<void>) => Promise<void>;
}
