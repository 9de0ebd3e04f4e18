import { App } from '@tilia/mobile/src/App';
import { registerRootComponent } from 'expo';

import { adaptDocument } from './adaptDocument';
import { createPreviewAdapters } from './createPreviewAdapters';
import { KeyboardActivity } from './KeyboardActivity';
import { PhoneFrame } from './PhoneFrame';
import { SampleRecord } from './sampleRecord/SampleRecord';

adaptDocument();
const adapters = createPreviewAdapters();

registerRootComponent(() => (
  <PhoneFrame>
    <App adapters={adapters}>
      <KeyboardActivity />
      <SampleRecord />
    </App>
  </PhoneFrame>
));
