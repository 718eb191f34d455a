import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../components';

export interface ItemSelection {
  /** Outlives `close`, so that the sheet keeps its content while it slides out. */
  index?: number;
  isOpen: boolean;
  open: (index: number) => void;
  close: () => void;
  clear: () => void;
}

export function useItemSelection(): ItemSelection {
  const [state, setState] = useState<{ index?: number; isOpen: boolean }>({ isOpen: false });
  return {
    ...state,
    open: (index) => setState({ index, isOpen: true }),
    close: () => setState({ index: state.index, isOpen: false }),
    clear: () => setState({ isOpen: false }),
  };
}

interface ItemSheetProps {
  selection: ItemSelection;
  title: string;
  /** Absent when the item cannot be removed. */
  onRemove?: (index: number) => void;
  children: (index: number) => ReactNode;
}

/** Edits one item of a list in the study's own form, so the results follow each change. */
export function ItemSheet({ selection, title, onRemove, children }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { index } = selection;

  function removeItem(): void {
    // Fields left mounted would register the removed index again.
    selection.clear();
    if (index !== undefined) {
      onRemove?.(index);
    }
  }

  return (
    <Sheet
      isVisible={selection.isOpen}
      title={title}
      onClose={selection.close}
      actions={
        <>
          {onRemove && (
            <Button variant="danger" label={t('common.actions.remove')} onPress={removeItem} />
          )}
          <Button label={t('common.actions.done')} onPress={selection.close} />
        </>
      }
    >
      {index !== undefined && <Fragment key={index}>{children(index)}</Fragment>}
    </Sheet>
  );
}
