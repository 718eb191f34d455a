import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Schemas } from '../../api/types';
import {
  AsyncContent,
  Button,
  ChipsField,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  TextField,
  useOverlays,
  useZodForm,
} from '../../components';
import { useCompanyListings, useListingActions } from '../../hooks/directory/useCompanyListings';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useSession';
import { listingSchema, toListingValues } from '../../utils/directory/listingForm';
import { getSkillOptions } from '../../utils/directory/skills';
import type { ScreenProps } from '../navigation/types';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { useCommand } from '../shared/useCommand';
import { ListingStatus } from './ListingStatus';

function WithdrawButton(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const { withdrawListing } = useListingActions();

  function confirmWithdrawal(): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: t('directory.listing.withdrawTitle'),
        message: t('directory.listing.withdrawMessage'),
        confirmLabel: t('directory.listing.withdrawConfirm'),
        isDestructive: true,
      },
      execute: withdrawListing,
    });
  }

  return (
    <Button variant="danger" label={t('directory.listing.withdraw')} onPress={confirmWithdrawal} />
  );
}

interface ListingFormProps {
  listings: Schemas['CompanyListings'];
  onEditIdentity: () => void;
}

function ListingForm({ listings, onEditIdentity }: ListingFormProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { submitListing } = useListingActions();
  const latestListing = listings.submitted ?? listings.published;
  const form = useZodForm(listingSchema, toListingValues(latestListing?.entry));
  const scrollRef = useRef<ScrollView>(null);
  useUnsavedChangesGuard(form.formState.isDirty);

  const submission = useAction(
    async (input: Schemas['ListingInput']) => {
      await submitListing(input);
      form.reset(form.getValues());
      scrollRef.current?.scrollTo({ y: 0 });
      showToast(t('directory.listing.submitted'));
    },
    { form },
  );

  return (
    <Screen
      scrollRef={scrollRef}
      footer={submission.errorMessage && <Notice tone="alert" message={submission.errorMessage} />}
      actions={
        <Button label={t('directory.listing.submit')} onPress={form.handleSubmit(submission.run)} />
      }
    >
      <ListingStatus {...listings} />
      <ListGroup>
        <ListRow
          icon={Store}
          title={t('directory.listing.identity')}
          subtitle={t('directory.listing.identityHint')}
          onPress={onEditIdentity}
        />
      </ListGroup>
      <TextField
        form={form}
        name="description"
        kind="multiline"
        label={t('directory.listing.description')}
      />
      <ChipsField
        form={form}
        name="skills"
        label={t('directory.profile.skills')}
        options={getSkillOptions(t)}
      />
      <TextField
        form={form}
        name="regions"
        kind="multiline"
        label={t('directory.profile.regions')}
        hint={t('directory.listing.onePerLine')}
      />
      <TextField
        form={form}
        name="certifications"
        kind="multiline"
        label={t('directory.profile.certifications')}
        hint={t('directory.listing.onePerLine')}
        isOptional
      />
      {latestListing && <WithdrawButton />}
    </Screen>
  );
}

export function ListingEditorScreen({ navigation }: ScreenProps<'ListingEditor'>): ReactElement {
  const { companyId } = useUser();
  const { data, errorMessage, refresh } = useCompanyListings();
  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(listings) => (
        <ListingForm
          listings={listings}
          onEditIdentity={() =>
            navigation.navigate('CompanyEditor', companyId ? { companyId } : undefined)
          }
        />
      )}
    </AsyncContent>
  );
}
