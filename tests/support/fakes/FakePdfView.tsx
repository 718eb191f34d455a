import { useEffect } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '../../../src/services/pdfView';

/** Exposes `file` and `onError` on a view with the PDF's accessibility label. */
export function FakePdfView({ onLoad, ...props }: PdfViewProps) {
  useEffect(() => {
    onLoad?.();
  }, [onLoad]);
  return <View testID="pdf" {...props} />;
}
