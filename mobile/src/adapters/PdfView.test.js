import { readFileSync } from 'node:fs';

import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn());

function renderNativeProps(props) {
  render(<PdfView uri="file:///document.pdf" {...props} />);
  return Pdf.mock.lastCall[0];
}

it('turns off the default that trusts all certificates', () => {
  expect(renderNativeProps().trustAllCerts).toBe(false);
});

it.each([
  ['Password required or incorrect password.', 'pdf_password_protected'],
  ['Load pdf failed. path=/document.pdf', 'pdf_damaged'],
])('maps "%s" to %s', (message, code) => {
  const onError = jest.fn();

  renderNativeProps({ onError }).onError(new Error(message));

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code }));
});

describe('the installed Android sources', () => {
  const readSource = (name) =>
    readFileSync(require.resolve(`react-native-pdf/android/${name}`), 'utf8');

  it('stop the rendering thread before they close the document', () => {
    expect(readSource('src/main/java/org/wonday/pdf/PdfView.java')).toMatch(
      /void recycle\(\) {\s+RenderingBarrier\.stopRendering\(this\);\s+super\.recycle\(\);/,
    );
  });

  it('depend on the AndroidPdfViewer version whose fields the patch reads', () => {
    expect(readSource('build.gradle')).toContain('AndroidPdfViewer:4.0.1');
  });
});
