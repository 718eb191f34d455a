import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { Button, Card, EmptyState, Screen } from '../../../components';
import { SummaryCounts, SummaryNotes } from './Summary';

export function ResultStep({ summary }: { summary: Schemas['ImportSummary'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      actions={
        <Button
          label={t('transfer.result.seeSites')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      }
    >
      <View>
        <EmptyState
          icon={CircleCheck}
          tone="ok"
          title={t('transfer.result.title')}
          message={t('transfer.result.message')}
        />
      </View>
      <Card isPadded={false}>
        <SummaryCounts summary={summary} />
        <SummaryNotes summary={summary} />
      </Card>
    </Screen>
  );
}
