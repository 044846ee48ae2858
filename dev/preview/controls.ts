import type { FakeServices } from '@dev/fakes';

/** The fakes that the browser console and the end-to-end tests can drive. */
export type PreviewControls = Pick<
  FakeServices,
  | 'appState'
  | 'crashReporter'
  | 'files'
  | 'haptics'
  | 'keychain'
  | 'keyValueStorage'
  | 'links'
  | 'network'
  | 'permissions'
  | 'scanner'
  | 'systemSettings'
>;

declare global {
  interface Window {
    stowbook: PreviewControls;
  }
}
