import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
];

/** Launches the browser at `CHROMIUM_PATH`, or the `chromium` on `PATH`. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: String(process.env.CHROMIUM_PATH ?? which.sync('chromium')),
    args: CHROMIUM_FLAGS,
  });
}
