import './fonts.css';
import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '@app/App';
import { emulateFontScale } from '@dev/fontScale';
import { storeSession } from '@dev/testing/storeSession';

import { createPreviewServices } from './services/createPreviewServices';

/** `?session=<JSON>` signs the device in, `?link=<URL>` is the launching link, and `?fontScale=2` sets the text size. */
async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  history.replaceState(null, '', location.pathname);
  emulateFontScale(Number(query.get('fontScale') ?? 1));
  const services = createPreviewServices(query.get('link'));
  const session = query.get('session');
  if (session) {
    await storeSession(services, JSON.parse(session));
  }
  // Text that is measured in a fallback font keeps the wrong size.
  await Promise.all([
    document.fonts.load('16px "Inter Variable"'),
    document.fonts.load('16px MaterialDesignIcons'),
  ]);
  window.stowbook = services;

  const root = document.getElementById('root') as HTMLElement;
  createRoot(root).render(<App services={services} />);
}

void startPreview();
