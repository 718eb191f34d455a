import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { ListGroup, Section } from '../../components';
import { PlanRow } from './PlanRow';

interface PlanTableProps {
  offers: Schemas['PlanOffer'][];
  currentPlanId: Schemas['PlanId'];
  chosenPlanId: Schemas['PlanId'];
  canChoose: boolean;
  onChoose: (planId: Schemas['PlanId']) => void;
}

/** One row for each plan, with the limits in aligned columns. */
export function PlanTable({
  offers,
  currentPlanId,
  chosenPlanId,
  canChoose,
  onChoose,
}: PlanTableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('subscription.compare')}>
      <View role={canChoose ? 'radiogroup' : undefined} aria-label={t('subscription.compare')}>
        <ListGroup>
          {offers.map((offer) => (
            <PlanRow
              key={offer.plan.id}
              offer={offer}
              isCurrent={offer.plan.id === currentPlanId}
              isChosen={offer.plan.id === chosenPlanId}
              onPress={canChoose ? () => onChoose(offer.plan.id) : undefined}
            />
          ))}
        </ListGroup>
      </View>
    </Section>
  );
}
