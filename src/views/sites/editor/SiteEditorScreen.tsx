import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/types';
import { SiteLoader } from '../SiteLoader';
import { SiteForm } from './SiteForm';

export function SiteEditorScreen({ navigation, route }: ScreenProps<'SiteEditor'>): ReactElement {
  const { t } = useTranslation();
  const siteId = route.params?.siteId;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(siteId ? 'sites.editor.editTitle' : 'sites.editor.newTitle'),
    });
  }, [navigation, siteId, t]);

  if (!siteId) {
    return (
      <SiteForm onSaved={(newSiteId) => navigation.replace('SiteDetail', { siteId: newSiteId })} />
    );
  }
  return (
    <SiteLoader siteId={siteId}>
      {(site) => <SiteForm key={site.id} site={site} onSaved={() => navigation.goBack()} />}
    </SiteLoader>
  );
}
