import type { ComponentType, RefObject } from 'react';
import type { PlayerCue } from '@/domain/player/playerTransitions';

/** Synchronous. `set`, `remove` and `clear` throw when the change did not reach the disk. */
export type KeyValueStorage = {
  getKeys: () => string[];
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  clear: () => void;
};

export type Clock = {
  getDate: () => Date;
  /** Milliseconds from an arbitrary origin. Changing the device clock does not affect it. */
  getMonotonicMs: () => number;
  /** Calls `callback` after `delayMs` of monotonic time, and returns a function that cancels it. */
  schedule: (callback: () => void, delayMs: number) => () => void;
};

export type AppStateService = {
  /** Returns a function that unsubscribes. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
};

export type CameraPreviewProps = {
  onError: () => void;
};

export type CameraService = {
  /** Resolves to true when granted. The system shows its dialog only while it may still ask. */
  requestPermission: () => Promise<boolean>;
  openSystemSettings: () => void;
  /** The live front camera, filling its parent. The camera is released on unmount. */
  Preview: ComponentType<CameraPreviewProps>;
};

export type SoundCue = PlayerCue;

export type AudioService = {
  playCue: (cue: SoundCue) => void;
};

export type HapticEffect = 'selection' | 'light' | 'heavy' | 'success' | 'error';

export type HapticsService = {
  playEffect: (effect: HapticEffect) => void;
};

export type PixelSize = {
  width: number;
  height: number;
};

export type SharingService = {
  /** Renders a view to a PNG in the cache, and resolves to its URI. */
  captureImage: (viewRef: RefObject<unknown>, size: PixelSize) => Promise<string>;
  /** Opens the system share sheet. Rejects when sharing is unavailable or refused. */
  shareImage: (uri: string) => Promise<void>;
  deleteCapturedImages: () => void;
};

export type WakeLockService = {
  /** Keeps the display on, and returns a function that releases the lock. */
  acquire: () => () => void;
};

/** Everything that the app takes from the device. An entry point passes it to `App`. */
export type Services = {
  appVersion: string;
  /** Can throw, so `App` calls it inside its error boundary. */
  openStorage: () => KeyValueStorage;
  clock: Clock;
  /** Returns a number in [0, 1). */
  random: () => number;
  createId: () => string;
  appState: AppStateService;
  camera: CameraService;
  audio: AudioService;
  haptics: HapticsService;
  sharing: SharingService;
  wakeLock: WakeLockService;
};
