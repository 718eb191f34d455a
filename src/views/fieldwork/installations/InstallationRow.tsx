import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Radiation from 'lucide-react-native/icons/radiation';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation } from '../../../api/types';
import { ListRow } from '../../../components';
import { useSyncState } from '../../../hooks/sync/useWriteQueue';
import { getInstallationName } from '../../../utils/fieldwork/names';
import { joinDetails } from '../../../utils/text';

export const INSTALLATION_ICONS: Record<Installation['type'], LucideIcon> = {
  ese_rod: RadioTower,
  single_rod: ArrowUpFromLine,
  franklin_rod: ArrowUpFromLine,
  mesh: Grid3x3,
  shielded_room: Shield,
  surge_protector: PlugZap,
};

interface InstallationRowProps {
  installation: Installation;
  /** Replaces the technical summary. */
  subtitle?: string;
}

export function InstallationRow({ installation, subtitle }: InstallationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, level, counterReading, installedOn, hasRadioactiveHead } = installation;
  const { isPending } = useSyncState(id);
  const summary = joinDetails([
    installation.equivalentStandard ?? t(`installations.standard.${installation.standard}`),
    level && t('common.level', { level }),
    installation.hasCounter && counterReading !== undefined
      ? t('installations.summary.counter', { value: counterReading })
      : installedOn && t('installations.summary.installed', { year: installedOn.slice(0, 4) }),
  ]);
  return (
    <ListRow
      icon={hasRadioactiveHead ? Radiation : INSTALLATION_ICONS[installation.type]}
      iconTone={hasRadioactiveHead ? 'alert' : 'primary'}
      title={getInstallationName(installation, t)}
      subtitle={subtitle ?? summary}
      detail={joinDetails([
        hasRadioactiveHead && t('installations.radioactive.title'),
        isPending && t('inspections.result.pending'),
      ])}
      onPress={() => navigation.navigate('InstallationDetail', { installationId: id })}
    />
  );
}
