import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section, useFormat } from '../../../components';
import type { EseLayout } from '../../../utils/studies/eseLayout';
import { joinDetails } from '../../../utils/text';
import { InvalidBadge } from '../shared/InvalidBadge';

export interface LayoutListProps {
  layout: EseLayout;
  /** Both are absent for a stored study. */
  onSelect?: (index: number) => void;
  isInvalid?: (index: number) => boolean;
}

export function RodList({ layout, onSelect, isInvalid }: LayoutListProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  return (
    <Section title={t('studies.ese.rods')}>
      <ListGroup>
        {layout.masts.map(({ name, deltaTUs, heightM, offset, result }, index) => (
          <ListRow
            key={index}
            icon={RadioTower}
            title={name}
            subtitle={t('studies.ese.position', {
              east: formatQuantity(offset.eastM, 'm', 1),
              north: formatQuantity(offset.northM, 'm', 1),
            })}
            detail={joinDetails([
              t('studies.ese.rodFacts', { deltaT: deltaTUs, height: heightM }),
              result && t('studies.ese.rodRadius', { radius: formatQuantity(result.rpM, 'm', 1) }),
            ])}
            trailing={isInvalid?.(index) && <InvalidBadge />}
            onPress={onSelect && (() => onSelect(index))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
