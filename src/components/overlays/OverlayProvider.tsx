import {
  createContext,
  Fragment,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useMemo,
  useState,
} from 'react';

import { ActionSheet, type ActionSheetOptions, type SheetAction } from './ActionSheet';
import { type ConfirmationOptions, ConfirmDialog } from './ConfirmDialog';
import { Toast, type ToastContent } from './Toast';

export interface Overlays {
  showToast: (message: string, tone?: ToastContent['tone']) => void;
  /** Resolves to false when the dialog is cancelled or dismissed. */
  askConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  showActionSheet: (options: ActionSheetOptions) => void;
}

const OverlayContext = createContext<Overlays | undefined>(undefined);

/** Hosts the toast and the modals of `useOverlays`. Modals open one at a time, in request order. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent>();
  const [modalQueue, setModalQueue] = useState<ReactElement[]>([]);
  const hideToast = useCallback(() => setToast(undefined), []);

  const overlays = useMemo((): Overlays => {
    let modalCount = 0;

    function enqueueModal<Result>(
      renderModal: (onResult: (result: Result) => void) => ReactElement,
    ): Promise<Result> {
      const key = String(modalCount++);
      return new Promise((resolve) => {
        const modal = renderModal((result) => {
          setModalQueue((queue) => queue.filter((element) => element.key !== key));
          resolve(result);
        });
        setModalQueue((queue) => [...queue, <Fragment key={key}>{modal}</Fragment>]);
      });
    }

    return {
      showToast: (message, tone = 'ok') => setToast({ message, tone }),
      askConfirmation: (options) =>
        enqueueModal((onResult) => <ConfirmDialog {...options} onResult={onResult} />),
      showActionSheet: (options) => {
        void enqueueModal<SheetAction | undefined>((onResult) => (
          <ActionSheet {...options} onResult={onResult} />
        )).then((action) => action?.onPress());
      },
    };
  }, []);

  return (
    <OverlayContext value={overlays}>
      {children}
      {modalQueue[0]}
      {toast && <Toast content={toast} onTimeout={hideToast} />}
    </OverlayContext>
  );
}

export function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) {
    throw new Error('useOverlays requires an OverlayProvider ancestor');
  }
  return overlays;
}
