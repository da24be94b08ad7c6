import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createHttpPlaceService } from './src/adapters/httpPlaceService';
import { createPhoneServices } from './src/adapters/phoneServices';
import { App } from './src/App';

// babel.config.js inlines both values, and metro.config.js refuses a release without them.
const services = createPhoneServices(
  createHttpPlaceService({ baseUrl: process.env.BACKEND_URL, apiKey: process.env.API_KEY }),
);

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
