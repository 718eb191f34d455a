import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Notice, useFormat } from '../../components';
import { useUser } from '../../hooks/useSession';
import { joinDetails } from '../../utils/text';

/** Says what customers see now, and where the latest submission stands. */
export function ListingStatus({ published, submitted }: Schemas['CompanyListings']): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const user = useUser();

  if (!user.plan.directoryListing) {
    const reason = t('directory.listing.needsPlan');
    const action = {
      label: t('directory.listing.seePlans'),
      onPress: () => navigation.navigate('Subscription', { reason }),
    };
    return <Notice tone="due" message={reason} action={action} />;
  }
  if (!published && !submitted) {
    return (
      <Notice
        title={t('directory.listing.unlistedTitle')}
        message={t('directory.listing.unlistedMessage')}
      />
    );
  }
  return (
    <>
      {published && (
        <Notice
          tone="ok"
          title={joinDetails([
            t('directory.listing.states.approved'),
            published.entry.verified && t('directory.profile.verified'),
          ])}
          message={t('directory.listing.publishedMessage')}
          action={{
            label: t('directory.listing.seePublished'),
            onPress: () =>
              navigation.navigate('DirectoryProfile', { companyId: published.entry.id }),
          }}
        />
      )}
      {submitted?.state === 'pending' && (
        <Notice
          tone="due"
          icon={Clock}
          title={t('directory.listing.pendingTitle')}
          message={t('directory.listing.pendingMessage', {
            date: formatDate(submitted.submittedAt),
          })}
        />
      )}
      {submitted?.state === 'rejected' && (
        <Notice
          tone="alert"
          title={t('directory.listing.rejectedTitle')}
          message={submitted.rejectionReason}
        />
      )}
    </>
  );
}
