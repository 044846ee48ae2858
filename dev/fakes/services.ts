import { systemClock } from '@app/services/native/clock';
import type { Clock, Services, Transport } from '@app/services/types';

import type { FakeDocumentPicker, FakeSharing } from './documents';
import { createFakeDocumentPicker, createFakeSharing } from './documents';
import type { EntryStore } from './entryStore';
import { createMemoryStore } from './entryStore';
import type { FakeFiles } from './files';
import { createFakeFiles } from './files';
import type { FakeKeychain } from './keychain';
import { createFakeKeychain } from './keychain';
import type { FakeKeyValueStorage } from './keyValueStorage';
import { createFakeKeyValueStorage } from './keyValueStorage';
import type { FakeNetwork } from './network';
import { createFakeNetwork } from './network';
import type { FakePermissions } from './permissions';
import type { FakeCameraRecovery, FakePhotoPicker } from './photos';
import { createFakePhotoServices } from './photos';
import type {
  FakeAppState,
  FakeCrashReporter,
  FakeHaptics,
  FakeImages,
  FakeLinks,
  FakeScanner,
  FakeSystemSettings,
} from './system';
import {
  createFakeAppState,
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeImages,
  createFakeLinks,
  createFakeScanner,
  createFakeSystemSettings,
  EmptyView,
} from './system';
import type { FakeTransport } from './transport';
import { createFakeTransport } from './transport';
import { fakeViewCapture } from './viewCapture';

export interface FakeServices<
  TransportType extends Transport = FakeTransport,
> extends Services {
  appState: FakeAppState;
  cameraRecovery: FakeCameraRecovery;
  crashReporter: FakeCrashReporter;
  documentPicker: FakeDocumentPicker;
  files: FakeFiles;
  haptics: FakeHaptics;
  images: FakeImages;
  keychain: FakeKeychain;
  keyValueStorage: FakeKeyValueStorage;
  links: FakeLinks;
  network: FakeNetwork;
  permissions: FakePermissions;
  photoPicker: FakePhotoPicker;
  scanner: FakeScanner;
  sharing: FakeSharing;
  systemSettings: FakeSystemSettings;
  transport: TransportType;
}

export interface FakeServiceOptions {
  /** The system clock by default. */
  clock?: Clock;
  locale?: string;
  isOnline?: boolean;
  initialUrl?: string | null;
  createStore?<Value>(storeName: string): EntryStore<Value>;
}

/** Builds the fakes around any transport, such as one to a real server. */
export function createFakeServicesWith<TransportType extends Transport>(
  createTransport: (network: FakeNetwork) => TransportType,
  {
    clock = systemClock,
    locale = 'en-US',
    isOnline = true,
    initialUrl = null,
    createStore = createMemoryStore,
  }: FakeServiceOptions = {},
): FakeServices<TransportType> {
  const network = createFakeNetwork(isOnline);
  const transport = createTransport(network);
  const files = createFakeFiles(transport, createStore('files'));
  const permissions: FakePermissions = {
    camera: 'granted',
    library: 'granted',
  };
  return {
    ...createFakePhotoServices(files, permissions),
    locale,
    appVersion: '1.0.0',
    appState: createFakeAppState(),
    clock,
    crashReporter: createFakeCrashReporter(),
    DatePicker: EmptyView,
    documentPicker: createFakeDocumentPicker(files),
    files,
    haptics: createFakeHaptics(),
    images: createFakeImages(),
    keychain: createFakeKeychain(createStore('keychain')),
    keyValueStorage: createFakeKeyValueStorage(createStore('storage')),
    links: createFakeLinks(initialUrl),
    network,
    permissions,
    scanner: createFakeScanner(permissions),
    sharing: createFakeSharing(files),
    systemSettings: createFakeSystemSettings(),
    transport,
    viewCapture: fakeViewCapture,
  };
}

/** Fakes that run without React Native or a server. Their views are empty. */
export function createFakeServices(options?: FakeServiceOptions): FakeServices {
  return createFakeServicesWith(createFakeTransport, options);
}
