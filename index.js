import { AppRegistry } from 'react-native';
import appSettings from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/createNativeServices';

const services = createNativeServices(appSettings);

AppRegistry.registerComponent(appSettings.name, () => () => <App services={services} />);
