import type { LocalFile } from './files';

/** Props of a scrollable, zoomable PDF that fills its parent and needs no network. */
export interface PdfViewProps {
  file: LocalFile;
  accessibilityLabel: string;
  /** Called once the first page is visible. */
  onLoad?: () => void;
  onError: (error: Error) => void;
}
