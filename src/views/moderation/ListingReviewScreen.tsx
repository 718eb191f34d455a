import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import {
  AsyncContent,
  Button,
  ListGroup,
  Notice,
  Screen,
  SwitchRow,
  useFormat,
  ValueRow,
} from '../../components';
import { useListing, useModerationActions } from '../../hooks/moderation/useModeration';
import { useAction } from '../../hooks/useAction';
import { CompanyProfile } from '../directory/CompanyProfile';
import type { ScreenProps } from '../navigation/types';
import { ReasonDialog } from './ReasonDialog';
import { useFinishReview } from './useFinishReview';

function ListingReview({ listing }: { listing: Schemas['Listing'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const finishReview = useFinishReview();
  const { reviewListing } = useModerationActions();
  const isPublished = listing.state === 'approved';
  // A new submission can change the name or the certifications, so it is verified anew.
  const [isVerified = isPublished && listing.entry.verified, setIsVerified] = useState<boolean>();
  const [isRejecting, setIsRejecting] = useState(false);

  const approval = useAction(async () => {
    await reviewListing(listing.id, { decision: isVerified ? 'verify' : 'approve' });
    finishReview();
  });
  const rejectLabel = t(isPublished ? 'directory.review.takeDown' : 'directory.review.reject');

  return (
    <Screen
      footer={approval.errorMessage && <Notice tone="alert" message={approval.errorMessage} />}
      actions={
        <>
          <Button variant="danger" label={rejectLabel} onPress={() => setIsRejecting(true)} />
          <Button
            label={t(isPublished ? 'common.actions.save' : 'directory.review.approve')}
            isDisabled={isPublished && isVerified === listing.entry.verified}
            onPress={approval.run}
          />
        </>
      }
    >
      {listing.rejectionReason && (
        <Notice
          tone="alert"
          title={t('directory.listing.states.rejected')}
          message={listing.rejectionReason}
        />
      )}
      <ListGroup>
        <ValueRow
          label={t('directory.review.submittedOn')}
          value={formatDateTime(listing.submittedAt)}
        />
        <ValueRow
          label={t('directory.review.registrationNumber')}
          value={listing.registrationNumber || t('common.notRecorded')}
        />
        <SwitchRow
          label={t('directory.review.verify')}
          description={t('directory.review.verifyHint')}
          value={isVerified}
          onChange={setIsVerified}
        />
      </ListGroup>
      <CompanyProfile entry={{ ...listing.entry, verified: isVerified }} />
      <ReasonDialog
        isVisible={isRejecting}
        title={rejectLabel}
        message={t('directory.review.rejectMessage')}
        onConfirm={(reason) => reviewListing(listing.id, { decision: 'reject', reason })}
        onConfirmed={finishReview}
        onClose={() => setIsRejecting(false)}
      />
    </Screen>
  );
}

export function ListingReviewScreen({ route }: ScreenProps<'ListingReview'>): ReactElement {
  const { data, errorMessage, refresh } = useListing(route.params.listingId);
  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(listing) => <ListingReview listing={listing} />}
    </AsyncContent>
  );
}
