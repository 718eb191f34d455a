import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { PdfViewProps } from '../pdfView';
import { getFileUri } from './filePaths';

export function IosPdfView({
  file,
  accessibilityLabel,
  onLoad,
  onError,
}: PdfViewProps): ReactElement {
  const uri = getFileUri(file);
  return (
    <WebView
      source={{ uri }}
      allowingReadAccessToURL={uri}
      originWhitelist={['file://*']}
      accessibilityLabel={accessibilityLabel}
      onLoad={() => onLoad?.()}
      onError={({ nativeEvent }) =>
        onError(new Error(`rendering of ${file.path} failed: ${nativeEvent.description}`))
      }
      onContentProcessDidTerminate={() => onError(new Error(`the renderer of ${file.path} exited`))}
    />
  );
}
