import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, which jschardet and read-excel-file use.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder });
}
