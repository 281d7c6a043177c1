import { API_BASE_URL } from '@env';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices({ apiBaseUrl: API_BASE_URL });

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
