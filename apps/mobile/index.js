// Hermes lacks crypto.getRandomValues, which uuid needs, and Intl.PluralRules, which i18next needs.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { createElement } from 'react';
import { AppRegistry, LogBox } from 'react-native';
import appJson from './app.json';
import { App } from './src/App';
import { getApiBaseUrl } from './src/device/native/buildSettings';
import { createNativeDeviceServices } from './src/device/native/createNativeDeviceServices';

// react-native-modal and react-native-modal-datetime-picker cause these. In a debug build, the notice covers the tab bar.
LogBox.ignoreLogs(['InteractionManager has been deprecated', 'DateTimePicker: `onChange` is deprecated']);

const apiBaseUrl = getApiBaseUrl();
const deviceServices = createNativeDeviceServices(apiBaseUrl);

function Root() {
  return createElement(App, { deviceServices, apiBaseUrl });
}

AppRegistry.registerComponent(appJson.name, () => Root);
