export { createManualClock, type ManualClock } from './manualClock';
export {
  createFakeServices,
  createFakeServicesWith,
  type FakeServiceOptions,
  type FakeServices,
} from './services';
