import type { Browser, Page } from 'playwright-core';

export const PHONE_SIZES = {
  regular: { width: 390, height: 844, insetTop: 47, insetBottom: 34 },
  small: { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
};

export type OpenAppOptions = {
  /** The URL parameters that dev/readPreviewOptions.ts reads. */
  parameters?: Record<string, string>;
  size?: keyof typeof PHONE_SIZES;
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce';
  deviceScaleFactor?: number;
};

export type OpenedApp = {
  page: Page;
  /** Console errors and warnings, and uncaught exceptions. */
  problems: string[];
  /** The URLs requested from any other origin. Each request is blocked. */
  externalRequests: string[];
};

/** expo-video's browser player leaves this rejection unhandled when a clip unmounts as it starts. */
const INTERRUPTED_PLAYBACK = /^The play\(\) request was interrupted/;

const DEFAULT_PARAMETERS = { date: '2027-01-14T16:30', seed: '7' };

export async function openApp(
  browser: Browser,
  appUrl: string,
  { parameters, size = 'regular', ...pageOptions }: OpenAppOptions,
): Promise<OpenedApp> {
  const { width, height, insetTop, insetBottom } = PHONE_SIZES[size];
  const page = await browser.newPage({
    viewport: { width, height },
    ...pageOptions,
  });
  const problems: string[] = [];
  const externalRequests: string[] = [];

  page.on('pageerror', (error) => {
    if (!INTERRUPTED_PLAYBACK.test(error.message)) {
      problems.push(error.message);
    }
  });
  page.on('console', (message) => {
    if (message.type() === 'error' || message.type() === 'warning') {
      problems.push(message.text());
    }
  });
  await page.route(
    (url) => url.origin !== new URL(appUrl).origin,
    (route) => {
      externalRequests.push(route.request().url());
      return route.abort();
    },
  );
  // Against `npm run dev`, Fast Refresh would otherwise reload the page on any edit.
  await page.routeWebSocket(/./, () => undefined);

  const query = new URLSearchParams({
    ...DEFAULT_PARAMETERS,
    insetTop: String(insetTop),
    insetBottom: String(insetBottom),
    ...parameters,
  });
  await page.goto(`${appUrl}?${query.toString()}`, { timeout: 180_000 });
  return { page, problems, externalRequests };
}
