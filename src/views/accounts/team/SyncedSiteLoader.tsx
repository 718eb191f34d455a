import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../../api/types';
import { EmptyState } from '../../../components';
import { isSynced } from '../../../utils/records';
import { SiteLoader } from '../../sites/SiteLoader';

interface SyncedSiteLoaderProps {
  siteId: string;
  children: (site: Site) => ReactElement;
}

/** Like `SiteLoader`, for a feature that needs the server to know the site. */
export function SyncedSiteLoader({ siteId, children }: SyncedSiteLoaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SiteLoader siteId={siteId}>
      {(site) =>
        isSynced(site) ? (
          children(site)
        ) : (
          <EmptyState
            icon={CloudUpload}
            title={t('accounts.team.unsyncedTitle')}
            message={t('accounts.team.unsyncedMessage')}
          />
        )
      }
    </SiteLoader>
  );
}
