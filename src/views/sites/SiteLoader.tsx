import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../api/types';
import { AsyncContent, EmptyState } from '../../components';
import { useSite } from '../../hooks/records/useSites';

interface SiteLoaderProps {
  siteId: string;
  children: (site: Site, refresh: () => Promise<void>) => ReactElement;
}

/** Renders `children` once the site is known, and explains a site that is gone. */
export function SiteLoader({ siteId, children }: SiteLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, errorMessage, isNotFound, refresh } = useSite(siteId);

  if (isNotFound) {
    return (
      <EmptyState
        icon={MapPinOff}
        tone="neutral"
        title={t('sites.detail.missingTitle')}
        message={t('sites.detail.missingMessage')}
        action={{
          label: t('sites.detail.backToSites'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(site) => children(site, refresh)}
    </AsyncContent>
  );
}
