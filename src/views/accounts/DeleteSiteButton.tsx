import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../api/types';
import { Button } from '../../components';
import { useSiteSharing } from '../../hooks/accounts/useSiteSharing';
import { useCachedRecord } from '../../hooks/records/useRecord';
import { useCommand } from '../shared/useCommand';

/** While a site has two parties, either one's deletion leaves it to the other. */
function getDeletionKind(site: Site): 'removal' | 'customerExit' | 'companyExit' {
  if (!site.ownerId || !site.companyId) {
    return 'removal';
  }
  return site.role === 'customer' ? 'customerExit' : 'companyExit';
}

export function DeleteSiteButton({ siteId }: { siteId: string }): ReactElement | null {
  const site = useCachedRecord('site', siteId);
  return site ? <LoadedDeleteSiteButton site={site} /> : null;
}

function LoadedDeleteSiteButton({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const { deleteSite } = useSiteSharing(site);
  const textKey = `accounts.siteDeletion.${getDeletionKind(site)}` as const;
  const names = {
    site: site.name,
    company: site.companyName ?? '',
    customer: site.ownerName ?? '',
  };

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await runCommand({
      confirmation: {
        title: t(`${textKey}.title`, names),
        message: t(`${textKey}.message`, names),
        confirmLabel: t(`${textKey}.confirm`),
        isDestructive: true,
      },
      execute: deleteSite,
    });
    if (isDeleted) {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }

  return (
    <Button
      variant="danger"
      icon={Trash}
      label={t(`${textKey}.button`)}
      onPress={confirmDeletion}
    />
  );
}
