import { App } from '@tilia/mobile/src/App';
import { registerRootComponent } from 'expo';

import { createPreviewAdapters } from './createPreviewAdapters';
import { PhoneFrame } from './PhoneFrame';
import { SampleRecord } from './sampleRecord/SampleRecord';

const adapters = createPreviewAdapters();

registerRootComponent(() => (
  <PhoneFrame>
    <App adapters={adapters}>
      <SampleRecord />
    </App>
  </PhoneFrame>
));
