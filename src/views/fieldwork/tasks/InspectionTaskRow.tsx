import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation } from '../../../api/types';
import { ListRow, STATUS_ICONS } from '../../../components';
import { useCachedRecord } from '../../../hooks/records/useRecord';
import { getToday } from '../../../utils/dates';
import { getInstallationName } from '../../../utils/fieldwork/names';
import { joinDetails } from '../../../utils/text';
import { DueLine } from './DueLine';

export function InspectionTaskRow({ installation }: { installation: Installation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useCachedRecord('site', installation.siteId);
  const { id: installationId, nextInspectionOn, strikeDueOn, assignees } = installation;
  const name = getInstallationName(installation, t);
  return (
    <ListRow
      icon={strikeDueOn ? STATUS_ICONS.alert : STATUS_ICONS.due}
      iconTone={strikeDueOn || nextInspectionOn < getToday() ? 'due' : 'primary'}
      title={t(strikeDueOn ? 'tasks.strikeInspection' : 'tasks.periodicInspection')}
      subtitle={joinDetails([site?.name, name])}
      onPress={() => navigation.navigate('InstallationDetail', { installationId })}
    >
      <DueLine
        dueOn={nextInspectionOn}
        assigneeName={assignees.map(({ displayName }) => displayName).join(', ')}
      />
    </ListRow>
  );
}
