import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import packageJson from '../../package.json';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'src/assets/icons'];

let projectDirectory: string;

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listPermissions(manifestPath: string, state: 'requested' | 'removed') {
  const elements = readGeneratedFile(manifestPath).match(/<uses-permission [^>]+>/g) ?? [];
  return elements
    .filter((element) => element.includes('tools:node="remove"') === (state === 'removed'))
    .map((element) => /android\.permission\.(\w+)/.exec(element)?.[1])
    .sort();
}

// `expo prebuild` writes the native projects from templates, and needs no platform SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'jumpset-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => {
  rmSync(projectDirectory, { recursive: true });
});

describe('the Android project', () => {
  const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  it('requests the camera and no other permission that prompts', () => {
    expect(listPermissions(MAIN_MANIFEST, 'requested')).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  it('blocks the microphone, storage and overlay permissions of libraries', () => {
    expect(listPermissions(MAIN_MANIFEST, 'removed')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes INTERNET from release builds', () => {
    expect(listPermissions('android/app/src/release/AndroidManifest.xml', 'removed')).toEqual([
      'INTERNET',
    ]);
  });

  it('declares no background service', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).not.toContain('<service');
  });

  it('disables backup', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  it('locks the orientation to portrait', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain('android:screenOrientation="portrait"');
  });

  it('disables the barcode scanner, which needs ML Kit', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(/barcode-scanner-enabled=false/);
  });

  it('builds expo-camera from source, because its prebuilt library links ML Kit', () => {
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });
});

// Expo does not generate iOS projects on Windows.
const describeIos = process.platform === 'win32' ? xdescribe : describe;

describeIos('the iOS project', () => {
  const INFO_PLIST = 'ios/Jumpset/Info.plist';

  it('has usage descriptions for the camera and the development launcher only', () => {
    expect(readGeneratedFile(INFO_PLIST).match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('declares no background mode', () => {
    expect(readGeneratedFile(INFO_PLIST)).not.toContain('UIBackgroundModes');
  });

  it('excludes the storage directory from backup before React Native starts', () => {
    expect(readGeneratedFile('ios/Jumpset/AppDelegate.swift')).toMatch(
      /"mmkv"[^]+isExcludedFromBackup = true[^]+startReactNative/,
    );
  });
});
