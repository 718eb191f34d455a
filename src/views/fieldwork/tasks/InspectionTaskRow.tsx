import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection, Installation } from '../../../api/types';
import { ListRow, STATUS_ICONS } from '../../../components';
import { useCachedRecord } from '../../../hooks/records/useRecord';
import { getToday } from '../../../utils/dates';
import { getInstallationName } from '../../../utils/fieldwork/names';
import { joinDetails } from '../../../utils/text';
import { InspectionResultBadge } from '../inspections/InspectionResultBadge';
import { DueLine } from './DueLine';

interface InspectionTaskRowProps {
  installation: Installation;
  /** A draft, or a finished inspection that has not moved the due date yet. */
  ongoingInspection?: Inspection;
}

export function InspectionTaskRow({
  installation,
  ongoingInspection,
}: InspectionTaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useCachedRecord('site', installation.siteId);
  const { id: installationId, nextInspectionOn, strikeDueOn, assignees } = installation;
  const name = getInstallationName(installation, t);
  return (
    <ListRow
      icon={strikeDueOn ? STATUS_ICONS.alert : STATUS_ICONS.due}
      iconTone={strikeDueOn || nextInspectionOn < getToday() ? 'due' : 'primary'}
      title={site?.name ?? name}
      subtitle={joinDetails([
        t(strikeDueOn ? 'tasks.strikeInspection' : 'inspections.title'),
        name,
      ])}
      onPress={() => navigation.navigate('InstallationDetail', { installationId })}
    >
      <DueLine
        dueOn={nextInspectionOn}
        assigneeName={assignees.map(({ displayName }) => displayName).join(', ')}
      />
      {ongoingInspection && <InspectionResultBadge inspection={ongoingInspection} />}
    </ListRow>
  );
}
