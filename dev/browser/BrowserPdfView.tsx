import { type ReactElement, useEffect, useState } from 'react';

import { buildPdfViewerPage, LOADED_MESSAGE } from '../../src/services/native/pdfViewerPage';
import type { PdfViewProps } from '../../src/services/pdfView';
import { fileService } from './files';

interface ViewerWindow extends Window {
  ReactNativeWebView: { postMessage(message: string): void };
  showPdf(base64: string): void;
}

async function fetchLibraryFile(fileName: string): Promise<string> {
  const response = await fetch(`/node_modules/pdfjs-dist/legacy/build/${fileName}`);
  return response.text();
}

/** Shows the page of the Android viewer in an iframe. */
export function BrowserPdfView(props: PdfViewProps): ReactElement | null {
  const { file, accessibilityLabel, onLoad, onError } = props;
  const [page, setPage] = useState<string>();

  useEffect(() => {
    buildPdfViewerPage(fetchLibraryFile).then(setPage);
  }, []);

  function sendDocument(viewer: ViewerWindow): void {
    viewer.ReactNativeWebView = {
      postMessage: (message) =>
        message === LOADED_MESSAGE ? onLoad?.() : onError(new Error(message)),
    };
    fileService.readBase64(file).then(viewer.showPdf, onError);
  }

  if (!page) {
    return null;
  }
  return (
    <iframe
      key={fileService.getUri(file)}
      title={accessibilityLabel}
      srcDoc={page}
      style={{ flex: 1, border: 0 }}
      onLoad={({ currentTarget }) => sendDocument(currentTarget.contentWindow as ViewerWindow)}
    />
  );
}
