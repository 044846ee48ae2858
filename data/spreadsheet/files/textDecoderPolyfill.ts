import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, and jschardet creates one when it loads.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder });
}
