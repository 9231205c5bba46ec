import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LOGO_BALL, LOGO_LANES } from '@/ui/art/logoGeometry';
import { PALETTE } from '@/ui/theme/palette';

import { launchChromium } from '../launchChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/icons');
const IMAGE_SIZE = 1024;
const DISPLAY_FONT = readFileSync(
  require.resolve('@expo-google-fonts/barlow-condensed/800ExtraBold_Italic/BarlowCondensed_800ExtraBold_Italic.ttf'),
  'base64',
);
const { accent, ink, textOnInverse, white } = PALETTE.light;

type AppIcon = { fileName: string; content: string; backgroundColor?: string };

function createMarkSvg(size: number, color: string): string {
  const { d, strokeWidth, transform } = LOGO_LANES;
  const { cx, cy, r } = LOGO_BALL;
  return `<svg width="${String(size)}" viewBox="0 0 100 100">
    <path d="${d}" transform="${transform}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>
    <circle cx="${cx}" cy="${cy}" r="${r}" fill="${color}"/>
  </svg>`;
}

function createPageHtml({ content, backgroundColor = 'transparent' }: AppIcon): string {
  return `<style>
    @font-face { font-family: Display; src: url(data:font/ttf;base64,${DISPLAY_FONT}); }
    body { display: grid; place-content: center; justify-items: center; height: 100vh; margin: 0;
      background: ${backgroundColor}; color: ${textOnInverse}; font: 140px/1.2 Display; }
  </style>${content}`;
}

// Android masks an adaptive icon to a circle of 61% of its width, and a splash image to 67%.
const APP_ICONS: AppIcon[] = [
  { fileName: 'icon.png', content: createMarkSvg(696, ink), backgroundColor: accent },
  { fileName: 'adaptive-foreground.png', content: createMarkSvg(450, ink) },
  { fileName: 'adaptive-monochrome.png', content: createMarkSvg(450, white) },
  {
    fileName: 'splash.png',
    content: `${createMarkSvg(320, accent)}<div style="margin: 10px 0 40px">JUMPSET</div>`,
  },
];

async function writeAppIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const appIcon of APP_ICONS) {
      await page.setContent(createPageHtml(appIcon));
      await page.evaluate('document.fonts.ready');
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, appIcon.fileName),
        omitBackground: appIcon.backgroundColor === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void writeAppIcons();
