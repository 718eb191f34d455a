import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Notice, Text } from '../../../components';
import type { RiskValues } from '../../../utils/studies/riskForm';
import { findUnusedName } from '../../../utils/studies/sharedFields';
import { ItemSheet, useItemSelection } from '../editor/ItemSheet';
import { InvalidBadge } from '../shared/InvalidBadge';

interface ItemListStepProps {
  listName: 'lines' | 'zones';
  items: { name: string; description: string; icon: LucideIcon }[];
  maxCount: number;
  onAdd: (name: string) => void;
  onRemove: (index: number) => void;
  renderFields: (index: number) => ReactNode;
}

/** A step that lists the lines or the zones, each edited in a sheet. */
export function ItemListStep({
  listName,
  items,
  maxCount,
  onAdd,
  onRemove,
  renderFields,
}: ItemListStepProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState<{ inputs: RiskValues }>();
  const selection = useItemSelection();

  function addItem(): void {
    onAdd(findUnusedName(items, (number) => t(`risk.${listName}.defaultName`, { number })));
    selection.open(items.length);
  }

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t(`risk.${listName}.hint`)}
      </Text>
      {items.length === 0 ? (
        <Notice tone="due" message={t(`risk.${listName}.empty`)} />
      ) : (
        <ListGroup>
          {items.map(({ name, description, icon }, index) => (
            <ListRow
              key={index}
              icon={icon}
              title={name}
              subtitle={description}
              trailing={errors.inputs?.[listName]?.[index] && <InvalidBadge />}
              onPress={() => selection.open(index)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t(`risk.${listName}.add`)}
        isDisabled={items.length >= maxCount}
        onPress={addItem}
      />
      <ItemSheet selection={selection} title={t(`risk.${listName}.item`)} onRemove={onRemove}>
        {renderFields}
      </ItemSheet>
    </>
  );
}
