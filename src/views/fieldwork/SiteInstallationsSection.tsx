import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '../../components';
import { useWritePermissions } from '../../hooks/fieldwork/useWritePermissions';
import { useRecords } from '../../hooks/records/useRecords';
import { toEpochMs } from '../../utils/dates';
import { QueryContent } from '../shared/QueryContent';
import { OpenDefectsSection } from './defects/OpenDefectsSection';
import { InstallationRow } from './installations/InstallationRow';

export function SiteInstallationsSection({ siteId }: { siteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit } = useWritePermissions(siteId);
  const query = useRecords('installation', siteId);
  const addInstallation = (): void => navigation.navigate('InstallationEditor', { siteId });
  if (!canEdit && query.data?.length === 0) {
    return null;
  }

  return (
    <>
      <Section
        title={t('installations.title')}
        action={canEdit ? { label: t('installations.add'), onPress: addInstallation } : undefined}
      >
        <QueryContent query={query}>
          {(installations) => (
            <ListGroup>
              {[...installations]
                .sort((first, second) => toEpochMs(first.createdAt) - toEpochMs(second.createdAt))
                .map((installation) => (
                  <InstallationRow key={installation.id} installation={installation} />
                ))}
              {installations.length === 0 && (
                <ListRow
                  icon={Plus}
                  title={t('installations.emptyTitle')}
                  subtitle={t('installations.emptyMessage')}
                  onPress={addInstallation}
                />
              )}
            </ListGroup>
          )}
        </QueryContent>
      </Section>
      <OpenDefectsSection siteId={siteId} />
    </>
  );
}
