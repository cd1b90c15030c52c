// This import comes first: Paper reads the layout direction when it loads.
import { layoutDirection } from './standIns/layoutDirection';
import './standIns/textInputState';
import { removeExpiredTemporaryFiles } from '@retail/core/platform';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { App } from '../src/App';
import { runBackgroundJobs } from '../src/shell/runBackgroundJobs';
import { createPreviewPlatform } from './createPreviewPlatform';

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('Missing element: id=root');

const platform = await createPreviewPlatform();

createRoot(rootElement).render(
  <View {...{ dir: layoutDirection }} style={{ flex: 1 }}>
    <App platform={platform} />
  </View>,
);
platform.backgroundTasks.registerPeriodicTask(() => runBackgroundJobs(platform));
await removeExpiredTemporaryFiles(platform);
