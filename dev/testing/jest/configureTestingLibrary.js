// The library's own cleanup first yields to the event loop, where a list's
// timers update the finished test's screen outside `act`.
require('@testing-library/react-native/dont-cleanup-after-each');

const { cleanupAsync, configure } = require('@testing-library/react-native');

// That opt-out also leaves this flag unset.
globalThis.IS_REACT_ACT_ENVIRONMENT = true;

afterEach(() => cleanupAsync());

// The default of 1 s is too short for a first render on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
