import { type ReactElement, useState } from 'react';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import type { Tone } from '../theme';
import type { Action } from '../types';
import { Sheet } from './Sheet';

export interface SheetAction extends Action {
  description?: string;
  iconTone?: Tone;
  isDestructive?: boolean;
}

export interface ActionSheetOptions {
  title: string;
  actions: readonly SheetAction[];
}

interface ActionSheetProps extends ActionSheetOptions {
  /** Called once, after the sheet has closed; `action` is absent when it was dismissed. */
  onResult: (action: SheetAction | undefined) => void;
}

/** Opens when mounted. Views reach it through `useOverlays().showActionSheet`. */
export function ActionSheet({ title, actions, onResult }: ActionSheetProps): ReactElement {
  const [isDismissed, setIsDismissed] = useState(false);
  const [chosenAction, setChosenAction] = useState<SheetAction>();
  return (
    <Sheet
      title={title}
      isVisible={!isDismissed && !chosenAction}
      onClose={() => setIsDismissed(true)}
      onHidden={() => onResult(chosenAction)}
    >
      <ListGroup>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            iconTone={action.iconTone}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => setChosenAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
