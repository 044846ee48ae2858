/** Fakes that only emit events or record calls. */
import type {
  AppState,
  CrashReporter,
  HapticEffect,
  Haptics,
  Images,
  Links,
  RemoteImageSource,
  Scanner,
  SystemSettings,
} from '@app/services/types';

import type { Emitter } from './emitter';
import { createEmitter } from './emitter';
import type { FakePermissions } from './permissions';

/** Stands in for a native view where React Native is not loaded. */
export function EmptyView(): null {
  return null;
}

export interface FakeAppState extends AppState {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const { subscribe, emit } = createEmitter<boolean>();
  return { subscribe, setForeground: emit };
}

export interface FakeLinks extends Links {
  openUrl(url: string): void;
}

export function createFakeLinks(initialUrl: string | null = null): FakeLinks {
  const { subscribe, emit } = createEmitter<string>();
  return { subscribe, openUrl: emit, getInitialUrl: async () => initialUrl };
}

export interface FakeCrashReporter extends CrashReporter {
  reports: { error: unknown; tags?: Record<string, string> }[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reports: FakeCrashReporter['reports'] = [];
  return {
    reports,
    captureError: (error, tags) => reports.push({ error, tags }),
  };
}

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, playEffect: effect => playedEffects.push(effect) };
}

export interface FakeSystemSettings extends SystemSettings {
  openCount: number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const systemSettings = {
    openCount: 0,
    async openSettings() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}

export interface FakeImages extends Images {
  preloadedSources: RemoteImageSource[];
}

export function createFakeImages(): FakeImages {
  const preloadedSources: RemoteImageSource[] = [];
  return {
    CachedImage: EmptyView,
    preloadedSources,
    preloadImages: sources => preloadedSources.push(...sources),
    async clearCache() {
      preloadedSources.length = 0;
    },
  };
}

export interface FakeScanner extends Scanner {
  /** `codes.emit(code)` reports a scan to the mounted scanner views. */
  codes: Emitter<string>;
}

export function createFakeScanner(permissions: FakePermissions): FakeScanner {
  return {
    ScannerView: EmptyView,
    codes: createEmitter(),
    requestPermission: async () => permissions.camera,
  };
}
