import { App } from '@tilia/mobile/src/App';
import { registerRootComponent } from 'expo';

import { adaptDocument } from './adaptDocument';
import { createPreviewAdapters } from './createPreviewAdapters';
import { emulateFontScale } from './emulateFontScale';
import { KeyboardActivity } from './KeyboardActivity';
import { PhoneFrame } from './PhoneFrame';
import { SampleRecord } from './sampleRecord/SampleRecord';

adaptDocument();
const fontScale =
  globalThis.TILIA_FONT_SCALE ?? new URLSearchParams(location.search).get('fontScale');
if (fontScale) emulateFontScale(Number(fontScale));
const adapters = createPreviewAdapters();

registerRootComponent(() => (
  <PhoneFrame>
    <App adapters={adapters}>
      <KeyboardActivity />
      <SampleRecord />
    </App>
  </PhoneFrame>
));
