import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../runExpo';

export type PhonePlatform = 'ios' | 'android';

export type PhoneBundle = {
  platform: PhonePlatform;
  bundlePath: string;
  assetPaths: string[];
};

type ExportMetadata = {
  fileMetadata: Record<PhonePlatform, { bundle: string; assets: { path: string }[] }>;
};

const OUTPUT_DIRECTORY = 'dist/phone';

/** Each bundle's source map is written beside it, with the suffix `.map`. */
export function exportPhoneBundles(
  platforms: PhonePlatform[],
  flags: string[] = [],
): PhoneBundle[] {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  runExpo([
    'export',
    ...platformFlags,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...flags,
  ]);

  const metadataText = readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataText) as ExportMetadata;
  return platforms.map((platform) => ({
    platform,
    bundlePath: path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle),
    assetPaths: fileMetadata[platform].assets.map((asset) =>
      path.join(OUTPUT_DIRECTORY, asset.path),
    ),
  }));
}
