import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import type { TownSearch } from '../../../hooks/sites/useTownSearch';

interface LocationStatusProps {
  search: TownSearch;
  isExact: boolean;
  hasTown: boolean;
}

/** Says where the site will be located if it is saved now. */
export function LocationStatus({ search, isExact, hasTown }: LocationStatusProps): ReactElement {
  const { t } = useTranslation();

  if (isExact) {
    return (
      <Notice
        tone="ok"
        title={t('sites.location.exact')}
        message={t('sites.location.exactMessage')}
      />
    );
  }
  if (hasTown) {
    const town = search.towns.at(0);
    const title = town
      ? t('sites.location.town', { town: town.name, country: town.countryName })
      : t('sites.labels.approximate_location');
    return (
      <Notice
        tone="neutral"
        icon={MapPin}
        title={title}
        message={t('sites.location.approximateMessage')}
      />
    );
  }
  switch (search.status) {
    case 'idle':
      return (
        <Notice
          tone="neutral"
          title={t('sites.location.missing')}
          message={t('sites.location.missingMessage')}
        />
      );
    case 'searching':
      return (
        <Notice
          tone="neutral"
          icon={Search}
          title={t('sites.location.searching')}
          message={t('sites.location.missingMessage')}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="neutral"
          title={t('sites.location.missing')}
          message={t('sites.location.deferredMessage')}
        />
      );
    case 'done':
      return (
        <Notice
          tone="due"
          title={t('sites.location.notFound')}
          message={t('sites.location.notFoundMessage')}
        />
      );
  }
}
