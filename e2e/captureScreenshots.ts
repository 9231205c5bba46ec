import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchChromium } from '../tools/launchChromium';
import { listInaccessibleControls } from './listInaccessibleControls';
import { openApp, type OpenAppOptions } from './openApp';
import { BADGES_SCENES } from './scenes/badgesScenes';
import { FINISH_SCENES } from './scenes/finishScenes';
import { HISTORY_SCENES } from './scenes/historyScenes';
import { HOME_SCENES } from './scenes/homeScenes';
import { LIBRARY_SCENES } from './scenes/libraryScenes';
import { ONBOARDING_SCENES } from './scenes/onboardingScenes';
import { PLAYER_SCENES } from './scenes/playerScenes';
import { PREVIEW_SCENES } from './scenes/previewScenes';
import type { Scene } from './scenes/scene';
import { SETTINGS_SCENES } from './scenes/settingsScenes';
import { startPreviewServer } from './startPreviewServer';

const OUTPUT_DIRECTORY = '.artifacts/screenshots';
const ANIMATION_SETTLE_MS = 900;

const SCENES = [
  ...ONBOARDING_SCENES,
  ...HOME_SCENES,
  ...PREVIEW_SCENES,
  ...PLAYER_SCENES,
  ...FINISH_SCENES,
  ...HISTORY_SCENES,
  ...BADGES_SCENES,
  ...LIBRARY_SCENES,
  ...SETTINGS_SCENES,
];

const VARIANTS: Record<string, OpenAppOptions> = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  'small-light': { colorScheme: 'light', size: 'small' },
  'small-dark': { colorScheme: 'dark', size: 'small' },
};

async function captureScene(
  browser: Browser,
  appUrl: string,
  scene: Scene,
  variant: string,
): Promise<void> {
  const options = { ...VARIANTS[variant], parameters: scene.parameters };
  const { page, problems } = await openApp(browser, appUrl, options);
  try {
    await page.getByRole('button').first().waitFor();
    await scene.prepare?.(page);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
  } catch (error) {
    problems.push(String(error));
  }
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${scene.name}.png` });
  problems.push(...(await listInaccessibleControls(page)));
  await page.close();

  const unexpectedProblems = problems.filter((problem) => !scene.expectedProblem?.test(problem));
  for (const problem of new Set(unexpectedProblems)) {
    console.error(`${variant}/${scene.name}: ${problem}`);
    process.exitCode = 1;
  }
}

/** Usage: captureScreenshots [name prefixes] [--variant light] [--url <running app.html>] */
async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true }, url: { type: 'string' } },
  });
  const scenes = SCENES.filter(
    ({ name }) => positionals.length === 0 || positionals.some((prefix) => name.startsWith(prefix)),
  );
  const variants = values.variant ?? Object.keys(VARIANTS);
  const server = values.url === undefined ? await startPreviewServer() : undefined;
  const appUrl = server?.url ?? String(values.url);
  const browser = await launchChromium();

  for (const scene of scenes) {
    await Promise.all(variants.map((variant) => captureScene(browser, appUrl, scene, variant)));
  }
  await browser.close();
  server?.close();
  console.log(`Captured ${scenes.length * variants.length} screenshots in ${OUTPUT_DIRECTORY}`);
}

void captureScreenshots();
