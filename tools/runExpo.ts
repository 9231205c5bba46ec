import { spawnSync } from 'node:child_process';

/** Offline mode stops the CLI from downloading schemas, versions and React Native DevTools. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI without a shell, so that it behaves the same on every operating system. */
export function runExpo(cliArguments: string[], environment: Record<string, string> = {}): void {
  const { status, signal } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    { stdio: 'inherit', env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment } },
  );
  if (status !== 0 && signal === null) {
    throw new Error(`"expo ${cliArguments.join(' ')}" exited with status ${String(status)}`);
  }
}
