import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button, ListGroup, ListRow, Text, useFormat } from '../../../components';
import { floorMargin } from '../../../utils/studies/eseLayout';
import { InvalidBadge } from '../shared/InvalidBadge';
import { PINS, selectPin } from './pins';
import type { LayoutListProps } from './RodList';

const COLLAPSED_ROW_COUNT = 10;

export function PointList({ layout, onSelect, isInvalid }: LayoutListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasInvalidPoint = layout.points.some((_point, index) => isInvalid?.(index));
  const points =
    isExpanded || hasInvalidPoint ? layout.points : layout.points.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <ListGroup>
        {points.map((point, index) => (
          <ListRow
            key={index}
            icon={PINS[selectPin(point)].icon}
            iconTone={PINS[selectPin(point)].tone}
            title={point.name}
            trailing={isInvalid?.(index) && <InvalidBadge />}
            onPress={onSelect && (() => onSelect(index))}
          >
            {point.result && (
              <PointWorking
                result={point.result}
                rodName={layout.masts[point.result.mastIndex].name}
              />
            )}
          </ListRow>
        ))}
      </ListGroup>
      {points.length < layout.points.length && (
        <Button
          variant="secondary"
          label={t('studies.ese.showAllPoints', { total: layout.points.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function PointWorking({
  result,
  rodName,
}: {
  result: Schemas['EsePointResult'];
  rodName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const distance = formatQuantity(Math.abs(floorMargin(result.marginM)), 'm');
  const uncoveredText = result.isMastTooShort
    ? t('studies.ese.mastTooShort')
    : t('studies.ese.outsideBy', { distance });
  return (
    <>
      <Text variant="captionStrong" color={result.isCovered ? 'ok' : 'alert'}>
        {result.isCovered ? t('studies.ese.coveredBy', { distance }) : uncoveredText}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('studies.ese.pointFacts', {
          height: formatQuantity(result.heightM, 'm'),
          radius: formatQuantity(result.rpM, 'm', 1),
          distance: formatQuantity(result.distanceM, 'm', 1),
          name: rodName,
        })}
      </Text>
    </>
  );
}
