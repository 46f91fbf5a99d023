// The entry point of debug builds: the native adapters, with the development server and fakes
// for what needs an account with a vendor.
import { AppRegistry } from 'react-native';
import appSettings from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/platform/createNativeServices';
import type { Services } from '../src/services';
import { createFakeBilling } from './fakes/billing';
import { createDevice } from './fakes/device';

// The iOS simulator shares the computer's loopback, and `adb reverse` forwards it on Android.
const apiUrl = 'http://localhost:3000';
const services: Services = {
  ...createNativeServices({ apiUrl, sentryDsn: '' }),
  billing: createFakeBilling(createDevice()),
  crashReporter: { reportError: console.error },
};

AppRegistry.registerComponent(appSettings.name, () => () => <App services={services} />);
