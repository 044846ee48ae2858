import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from '@app/App';
import { createNativeServices } from '@app/services/native/createNativeServices';

import { name, version } from './app.json';

// Babel replaces each `process.env` expression with its value at build time.
const services = createNativeServices({
  appVersion: version,
  serverUrl: process.env.STOWBOOK_SERVER_URL,
  devServerPort: process.env.STOWBOOK_SERVER_PORT,
  sentryDsn: process.env.STOWBOOK_SENTRY_DSN,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
