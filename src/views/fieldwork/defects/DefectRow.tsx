import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Defect } from '../../../api/types';
import { ListRow, STATUS_ICONS, useFormat } from '../../../components';
import { useCachedRecord } from '../../../hooks/records/useRecord';
import { getDefectTitle } from '../../../utils/fieldwork/names';
import { joinDetails } from '../../../utils/text';
import { DueLine } from '../tasks/DueLine';

interface DefectRowProps {
  defect: Defect;
  /** Leads with the site's name, for a list that spans several sites. */
  hasSiteName?: boolean;
}

export function DefectRow({ defect, hasSiteName = false }: DefectRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const site = useCachedRecord('site', defect.siteId);
  const installation = useCachedRecord('installation', defect.installationId);
  const { fixedOn } = defect;
  const title = getDefectTitle(defect, installation?.type, t);
  const siteName = hasSiteName ? site?.name : undefined;
  const status = fixedOn ? 'ok' : 'defect';
  return (
    <ListRow
      icon={STATUS_ICONS[status]}
      iconTone={status}
      title={siteName ?? title}
      subtitle={joinDetails([siteName && title, t(`tasks.defect.severity.${defect.severity}`)])}
      detail={fixedOn && t('tasks.defect.fixedOn', { date: formatDate(fixedOn) })}
      onPress={() => navigation.navigate('DefectDetail', { defectId: defect.id })}
    >
      {!fixedOn && <DueLine dueOn={defect.dueOn} assigneeName={defect.assigneeName} />}
    </ListRow>
  );
}
