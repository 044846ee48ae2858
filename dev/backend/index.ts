export { buildServer } from './serverProcess';
export { startTestBackend, type TestBackend } from './testBackend';
