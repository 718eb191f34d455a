import { createStore, type StoreApi } from 'zustand';

import { hasErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import type { LocalFile } from '../../services/files';
import type { UserContext } from '../userContext';

/** The server's limit, checked here too so that a larger file is refused before its upload. */
export const MAX_FILE_MEGABYTES = 10;

type ImportOptions = Schemas['ImportOptions'];
type ImportPreview = Schemas['ImportPreview'];

export interface ImportRequest {
  kind: 'preview' | 'import';
  uploadRatio: number;
  progress?: Schemas['ImportProgress'];
}

export interface ImportState {
  step: 'file' | 'columns' | 'questions' | 'preview' | 'result';
  fileName: string;
  isFileTooLarge: boolean;
  /** The user's choices, which can be newer than `preview`. */
  options: ImportOptions;
  /** Present after the `file` step. */
  preview?: ImportPreview;
  /** The request in progress. */
  request?: ImportRequest;
}

/** One import, from the choice of a file to its result. The server keeps nothing between requests. */
export interface ImportSession {
  store: StoreApi<ImportState>;
  chooseFile(): Promise<void>;
  /** Reads another sheet of the workbook, and drops the choices made for the current one. */
  chooseSheet(sheetName: string): Promise<void>;
  changeOptions(changes: ImportOptions): void;
  goForward(): Promise<void>;
  goBack(): void;
  refreshPreview(): Promise<void>;
  /** Imports what the preview shows, without its invalid rows. */
  importSites(): Promise<void>;
  /** Deletes the phone's copy of the file. */
  deleteFile(): void;
}

const PATHS = { preview: '/site-imports/preview', import: '/site-imports' };

export function createImportSession(context: UserContext): ImportSession {
  const { transfers, socket, services, siteRefresher, profile } = context;
  const store = createStore<ImportState>(() => ({
    step: 'file',
    fileName: '',
    isFileTooLarge: false,
    options: {},
  }));
  let file: LocalFile | undefined;
  let previewedOptions: ImportOptions | undefined;

  function sendFile<Data>(kind: ImportRequest['kind'], options: ImportOptions): Promise<Data> {
    const onProgress = (uploadRatio: number): void =>
      store.setState({ request: { kind, uploadRatio } });
    onProgress(0);
    const fields = { options: JSON.stringify(options) };
    return transfers
      .upload<Data>(PATHS[kind], { file: file!, fields, onProgress })
      .finally(() => store.setState({ request: undefined }));
  }

  async function fetchPreview(options: ImportOptions): Promise<void> {
    store.setState({ options, preview: await sendFile<ImportPreview>('preview', options) });
    previewedOptions = options;
  }

  function deleteFile(): void {
    if (file) {
      services.files.deleteFile(file).catch(console.warn);
    }
  }

  return {
    store,
    deleteFile,
    async chooseFile() {
      const document = await services.documentPicker.pickDocument(['csv', 'xlsx']);
      if (document.status === 'cancelled') {
        return;
      }
      deleteFile();
      file = document.file;
      const isFileTooLarge = document.sizeBytes > MAX_FILE_MEGABYTES * 2 ** 20;
      store.setState({ step: 'file', fileName: document.name, isFileTooLarge, options: {} }, true);
      if (!isFileTooLarge) {
        await fetchPreview({});
        store.setState({ step: 'columns' });
      }
    },
    chooseSheet: (sheetName) => fetchPreview({ sheetName }),
    changeOptions: (changes) =>
      store.setState(({ options }) => ({ options: { ...options, ...changes } })),
    async goForward() {
      const { step, options } = store.getState();
      if (options !== previewedOptions) {
        await fetchPreview(options);
      }
      // An answer can make more rows readable, and those can raise another question.
      const hasQuestion = store
        .getState()
        .preview?.questions.some(({ answer }) => step === 'columns' || !answer);
      store.setState({ step: hasQuestion ? 'questions' : 'preview' });
    },
    goBack: () =>
      store.setState(({ step, preview }) => ({
        step: step === 'preview' && preview?.questions.length ? 'questions' : 'columns',
      })),
    refreshPreview: () => fetchPreview(store.getState().options),
    async importSites() {
      const { options, preview } = store.getState();
      const confirmation = { skipsInvalidRows: true, previewDigest: preview!.digest };
      const unsubscribe = socket.subscribe<Schemas['ImportProgress']>(
        'import:progress',
        (progress) => store.setState({ request: { kind: 'import', uploadRatio: 1, progress } }),
      );
      try {
        await sendFile('import', { ...options, ...confirmation }).finally(unsubscribe);
      } catch (error) {
        if (hasErrorCode(error, 'import_outdated')) {
          await fetchPreview(options);
        }
        throw error;
      }
      store.setState({ step: 'result' });
      void siteRefresher.refreshAll();
      void profile.refresh();
    },
  };
}
