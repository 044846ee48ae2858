import { viewCapture } from '@app/services/native/viewCapture';
import type { Services } from '@app/services/types';
import { createFakeServicesWith } from '@dev/fakes';
import { createScannerView } from '@dev/fakes/scannerView';
import { createServerTransport } from '@dev/fakes/serverTransport';

import { API_PREFIX } from '../apiPrefix';
import type { PreviewControls } from '../controls';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  createBrowserDocumentPicker,
  createBrowserSharing,
} from './browserFiles';
import { createBrowserImages } from './browserImages';
import {
  createBrowserPhotoPicker,
  createCanvasImageResizer,
} from './browserPhotos';
import { createIndexedDbStore } from './indexedDbStore';

const IS_ONLINE_KEY = 'isOnline';

/** The fakes, backed by the browser. Data and airplane mode survive a reload. */
export function createPreviewServices(
  initialUrl: string | null,
): Services & PreviewControls {
  const fakes = createFakeServicesWith(
    network => createServerTransport(location.origin + API_PREFIX, network),
    {
      locale: navigator.language,
      isOnline: sessionStorage.getItem(IS_ONLINE_KEY) !== 'false',
      initialUrl,
      createStore: createIndexedDbStore,
    },
  );
  const { appState, files, network, permissions, scanner } = fakes;

  network.subscribe(isOnline =>
    sessionStorage.setItem(IS_ONLINE_KEY, String(isOnline)),
  );
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    appState.setForeground(!document.hidden),
  );

  return {
    ...fakes,
    DatePicker: BrowserDatePicker,
    documentPicker: createBrowserDocumentPicker(files),
    imageResizer: createCanvasImageResizer(files),
    images: createBrowserImages(files),
    photoPicker: createBrowserPhotoPicker(files, permissions),
    scanner: { ...scanner, ScannerView: createScannerView(scanner) },
    sharing: createBrowserSharing(files),
    // The library has a web implementation, on html2canvas-pro.
    viewCapture,
  };
}
