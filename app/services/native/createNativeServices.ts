import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '../types';
import { cameraRecovery } from './cameraRecovery';
import { systemClock } from './clock';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { images } from './images';
import { keychain } from './keychain';
import { createNetwork } from './network';
import { photoPicker } from './photoPicker';
import { scanner } from './scanner';
import type { ServerSettings } from './serverUrl';
import { resolveServerUrl } from './serverUrl';
import { sharing } from './sharing';
import { openSocket } from './socket';
import { appState, links, systemSettings } from './system';
import { viewCapture } from './viewCapture';

export interface BuildSettings extends ServerSettings {
  appVersion: string;
  sentryDsn?: string;
}

export function createNativeServices(settings: BuildSettings): Services {
  return {
    crashReporter: createCrashReporter(settings.sentryDsn),
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    appVersion: settings.appVersion,
    appState,
    cameraRecovery,
    clock: systemClock,
    DatePicker,
    documentPicker,
    files,
    haptics,
    imageResizer,
    images,
    keychain,
    // Unlike the library's default export, a named database writes atomically on iOS.
    keyValueStorage: createAsyncStorage('stowbook'),
    links,
    network: createNetwork(),
    photoPicker,
    scanner,
    sharing,
    systemSettings,
    transport: { serverUrl: resolveServerUrl(settings), openSocket },
    viewCapture,
  };
}
