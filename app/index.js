// This import comes first: libraries look for these globals when they load.
import './src/native/installGlobals';
import { removeExpiredTemporaryFiles } from '@retail/core/platform';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName, serverUrl } from './app.json';
import { App } from './src/App';
import { runBackgroundJobs } from './src/shell/runBackgroundJobs';
import { createNativePlatform } from './src/native/createNativePlatform';

const platform = createNativePlatform({ serverUrl });

AppRegistry.registerComponent(appName, () => () => createElement(App, { platform }));
platform.backgroundTasks.registerPeriodicTask(() => runBackgroundJobs(platform));
removeExpiredTemporaryFiles(platform).catch(console.error);
