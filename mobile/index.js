import { registerRootComponent } from 'expo';

import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { App } from './src/App';

const adapters = createNativeAdapters();

registerRootComponent(() => <App adapters={adapters} />);
