import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import {
  Badge,
  createStyles,
  Icon,
  Row,
  spacing,
  Text,
  Touchable,
  useFormat,
} from '../../components';
import { joinDetails } from '../../utils/text';
import { PlanLimits } from './PlanLimits';
import { describeMonthlyPrice } from './describeMonthlyPrice';

interface PlanRowProps {
  offer: Schemas['PlanOffer'];
  isCurrent: boolean;
  isChosen: boolean;
  onPress?: () => void;
}

export function PlanRow({
  offer: { plan, price },
  isCurrent,
  isChosen,
  onPress,
}: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const styles = useStyles();
  const style = [styles.row, isChosen && styles.chosen];

  const content = (
    <>
      <Row>
        <View style={styles.names}>
          <Row isWrapping>
            <Text variant="bodyStrong">{t(`subscription.plans.${plan.id}`)}</Text>
            {isCurrent && <Badge tone="ok" label={t('subscription.current')} />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              describeMonthlyPrice(price, t, formatter),
              t(`subscription.audiences.${plan.id}`),
            ])}
          </Text>
        </View>
        {onPress && (
          <Icon
            icon={isChosen ? CircleCheck : Circle}
            color={isChosen ? 'primary' : 'inputBorder'}
            size={24}
          />
        )}
      </Row>
      <PlanLimits plan={plan} />
    </>
  );

  return onPress ? (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  chosen: { backgroundColor: colors.primaryContainer },
  names: { flex: 1 },
}));
