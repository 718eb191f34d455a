import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListGroup, ListRow, Screen, Section } from '../../components';
import { useOrders } from '../../hooks/subscription/useOrders';
import { ModerationMenuSection } from '../moderation/ModerationMenuSection';
import { SourceHealthMenuSection } from '../monitoring/SourceHealthMenuSection';
import type { ScreenProps } from '../navigation/types';

export function BackOfficeScreen({ navigation }: ScreenProps<'BackOffice'>): ReactElement {
  const { t } = useTranslation();
  const { data: pendingOrders = [], hasMore } = useOrders('pending');

  return (
    <Screen>
      <Section title={t('subscription.orders.section')}>
        <ListGroup>
          <ListRow
            icon={Receipt}
            title={t('subscription.orders.title')}
            subtitle={t('subscription.orders.description')}
            trailing={
              pendingOrders.length > 0 && (
                <Badge tone="due" label={`${pendingOrders.length}${hasMore ? '+' : ''}`} />
              )
            }
            hasChevron
            onPress={() => navigation.navigate('Orders')}
          />
        </ListGroup>
      </Section>
      <ModerationMenuSection />
      <SourceHealthMenuSection />
    </Screen>
  );
}
