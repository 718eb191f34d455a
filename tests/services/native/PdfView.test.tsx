import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AndroidPdfView } from '../../../src/services/native/AndroidPdfView';
import { IosPdfView } from '../../../src/services/native/IosPdfView';
import { contentsByPath, readFileAssets } from './memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./memoryFileSystem'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const file = { area: 'cache', path: 'audit.pdf', mimeType: 'application/pdf' };
const injectJavaScript = jest.fn();
const onLoad = jest.fn();
const onError = jest.fn();

beforeEach(() => jest.clearAllMocks());

function renderPdf(PdfView) {
  render(<PdfView file={file} accessibilityLabel="Audit" onLoad={onLoad} onError={onError} />, {
    createNodeMock: () => ({ injectJavaScript }),
  });
}

async function emitWebViewEvent(eventName, nativeEvent = {}) {
  fireEvent(await screen.findByLabelText('Audit'), eventName, { nativeEvent });
}

async function expectError(expectedText) {
  await waitFor(() => expect(onError.mock.lastCall[0].message).toContain(expectedText));
}

describe('on Android', () => {
  test('sends the document once the viewer page has loaded', async () => {
    contentsByPath.set('/cache/files/audit.pdf', 'JVBERg==');
    renderPdf(AndroidPdfView);

    await emitWebViewEvent('load');

    await waitFor(() =>
      expect(injectJavaScript).toHaveBeenCalledWith('showPdf("JVBERg=="); true;'),
    );
  });

  test('reports the load when the first page is drawn', async () => {
    renderPdf(AndroidPdfView);

    await emitWebViewEvent('message', { data: 'loaded' });

    expect(onLoad).toHaveBeenCalled();
  });

  test('reports an error when the document is corrupt', async () => {
    renderPdf(AndroidPdfView);

    await emitWebViewEvent('message', { data: 'InvalidPDFException' });

    await expectError('InvalidPDFException');
  });

  test('reports an error when the file is missing', async () => {
    renderPdf(AndroidPdfView);

    await emitWebViewEvent('load');

    await expectError('ENOENT');
  });

  test('reports an error when pdf.js is missing from the assets', async () => {
    readFileAssets.mockRejectedValueOnce(new Error('asset not found'));

    renderPdf(AndroidPdfView);

    await expectError('asset not found');
  });
});

test('reports an error on iOS when the file does not load', async () => {
  renderPdf(IosPdfView);

  await emitWebViewEvent('error', { description: 'file not found' });

  await expectError('file not found');
});
