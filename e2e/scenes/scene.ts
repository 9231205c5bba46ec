import type { Page } from 'playwright-core';

/** One state of one screen, for `npm run screenshots`. */
export type Scene = {
  name: string;
  parameters: Record<string, string>;
  /** Matches the error that the scene provokes on purpose. */
  expectedProblem?: RegExp;
  /** Drives the app from its launch to the state. */
  prepare?: (page: Page) => Promise<void>;
};
