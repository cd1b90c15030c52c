import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/native/createNativePlatform';

const platform = createNativePlatform();

AppRegistry.registerComponent(appName, () => () => createElement(App, { platform }));
