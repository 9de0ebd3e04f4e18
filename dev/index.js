import { createNativeAdapters } from '@tilia/mobile/src/adapters/createNativeAdapters';
import { App } from '@tilia/mobile/src/App';
import { registerRootComponent } from 'expo';

import { createFakePushGateway } from './fakePush';

const adapters = { ...createNativeAdapters(), createPushGateway: createFakePushGateway };

registerRootComponent(() => <App adapters={adapters} />);
