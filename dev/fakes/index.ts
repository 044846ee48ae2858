export { createManualClock } from './manualClock';
export {
  createFakeServices,
  createFakeServicesWith,
  type FakeServiceOptions,
  type FakeServices,
} from './services';
