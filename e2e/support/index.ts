export type { Device } from './Device';
export { test } from './fixtures';
export { dragOnto, longPress } from './gestures';
export { captureScene } from './screenshots';
export * from '@dev/seed';
export * from '@dev/seed/samples';
export { expect } from '@playwright/test';
