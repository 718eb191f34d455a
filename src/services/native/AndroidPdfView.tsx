import { readFileAssets } from '@dr.pogodin/react-native-fs';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import type { PdfViewProps } from '../pdfView';
import { fileService } from './files';
import { buildPdfViewerPage, LOADED_MESSAGE } from './pdfViewerPage';

/** Android's WebView cannot display a PDF, so pdf.js draws it. Gradle copies pdf.js to the assets. */
export function AndroidPdfView(props: PdfViewProps): ReactElement | null {
  const { file, accessibilityLabel, onLoad, onError } = props;
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState<{ html: string }>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    buildPdfViewerPage((fileName) => readFileAssets(`pdfjs/${fileName}`, 'utf8')).then(
      (html) => setSource({ html }),
      (error) => reportError(error),
    );
  }, []);

  function sendDocument(): void {
    fileService
      .readBase64(file)
      .then(
        (base64) => webViewRef.current?.injectJavaScript(`showPdf("${base64}"); true;`),
        onError,
      );
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (nativeEvent.data === LOADED_MESSAGE) {
      onLoad?.();
    } else {
      onError(new Error(`rendering of ${file.path} failed: ${nativeEvent.data}`));
    }
  }

  if (!source) {
    return null;
  }
  return (
    <WebView
      key={fileService.getUri(file)}
      ref={webViewRef}
      source={source}
      originWhitelist={['*']}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      nestedScrollEnabled
      onLoad={sendDocument}
      onMessage={handleMessage}
      onRenderProcessGone={() => onError(new Error(`the renderer of ${file.path} exited`))}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
