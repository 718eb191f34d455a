import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '../../../api/types';
import { ListRow, useFormat } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { InspectionResultBadge } from './InspectionResultBadge';

export function InspectionRow({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatQuantity } = useFormat();
  const { id: inspectionId, installationId, earthOhm } = inspection;
  return (
    <ListRow
      title={formatDate(inspection.date)}
      subtitle={joinDetails([
        t(`inspections.kind.${inspection.kind}`),
        earthOhm !== undefined && formatQuantity(earthOhm, 'Ω'),
        inspection.authorName,
      ])}
      trailing={<InspectionResultBadge inspection={inspection} />}
      onPress={() =>
        inspection.state === 'draft'
          ? navigation.navigate('InspectionEditor', { installationId, inspectionId })
          : navigation.navigate('InspectionDetail', { inspectionId })
      }
    />
  );
}
