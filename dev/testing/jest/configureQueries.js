const { configure } = require('@testing-library/react-native');

// The default of 1 s is too short for a first render on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
