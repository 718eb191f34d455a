import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas, Site } from '../../../api/types';
import {
  Metric,
  RadioField,
  SelectField,
  TextField,
  useOverlays,
  useZodForm,
} from '../../../components';
import { useInvitationActions } from '../../../hooks/accounts/useInvitations';
import { useAction } from '../../../hooks/useAction';
import { useUser } from '../../../hooks/useSession';
import { invitationSchema } from '../../../utils/accounts/schemas';
import { LANGUAGE_OPTIONS } from '../../../utils/language';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { FormScreen } from '../../shared/FormScreen';

type InvitationKind = Schemas['InvitationKind'];

interface InvitationFormProps {
  /** Absent for an invitation to the user's company. */
  site?: Site;
  kinds: InvitationKind[];
  initialKind?: InvitationKind;
  initialEmail?: string;
}

export function InvitationForm({
  site,
  kinds,
  initialKind,
  initialEmail = '',
}: InvitationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const { language } = useUser();
  const { sendInvitation } = useInvitationActions();
  const form = useZodForm(invitationSchema, { kind: initialKind, email: initialEmail, language });
  const allowLeave = useUnsavedChangesGuard(Boolean(form.formState.dirtyFields.email));
  const submission = useAction(
    async (input: Schemas['InvitationInput']) => {
      await sendInvitation({ ...input, siteId: site?.id });
      showToast(t('accounts.invitations.sent', { email: input.email }));
      allowLeave();
      navigation.goBack();
    },
    { form },
  );

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('accounts.invitations.send')}
      onSubmit={form.handleSubmit(submission.run)}
    >
      {site && <Metric label={t('sites.detail.title')} value={site.name} />}
      <TextField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('auth.email')}
        hint={t('accounts.invitations.emailHint')}
      />
      <RadioField
        form={form}
        name="kind"
        label={t('accounts.invitations.role')}
        options={kinds.map((value) => ({
          value,
          label: t(`accounts.invitations.kinds.${value}`),
          description: t(`accounts.invitations.rights.${value}`),
        }))}
      />
      <SelectField
        form={form}
        name="language"
        label={t('accounts.invitations.language')}
        options={LANGUAGE_OPTIONS}
      />
    </FormScreen>
  );
}
