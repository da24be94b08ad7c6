import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createHttpPlaceService } from '../src/adapters/httpPlaceService';
import { createPhoneServices } from '../src/adapters/phoneServices';
import { App } from '../src/App';
import { closeStaleConnection } from './phone/closeStaleConnection';
import { addDriveSimulator } from './phone/driveSimulator';
import { createFakePlaceService } from './standIns/fakePlaceService';

// The entry point of debug builds. babel.config.js inlines both values.
const baseUrl = process.env.BACKEND_URL;
const apiKey = process.env.API_KEY;

closeStaleConnection();
const phoneServices = createPhoneServices(
  baseUrl ? createHttpPlaceService({ baseUrl, apiKey }) : createFakePlaceService(),
);
const services = addDriveSimulator(phoneServices, { isFakeRegion: !baseUrl });

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
