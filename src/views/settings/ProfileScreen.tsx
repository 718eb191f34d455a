import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, TextField, useZodForm, ValueRow } from '../../components';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useSession';
import { profileSchema } from '../../utils/accounts/schemas';
import type { ScreenProps } from '../navigation/types';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { FormScreen } from '../shared/FormScreen';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { updateProfile } = useAccountActions();
  const form = useZodForm(profileSchema, { displayName: user.displayName });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useAction(
    async (changes: { displayName: string }) => {
      await updateProfile(changes);
      allowLeave();
      navigation.goBack();
    },
    { form },
  );

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('common.actions.save')}
      onSubmit={form.handleSubmit(submission.run)}
    >
      <TextField
        form={form}
        name="displayName"
        kind="name"
        label={t('auth.signUp.name')}
        hint={t('settings.profile.nameHint')}
      />
      <ListGroup>
        <ValueRow label={t('auth.email')} value={user.email} />
        <ValueRow label={t('accounts.invitations.role')} value={t(`common.roles.${user.role}`)} />
        {user.companyName && (
          <ValueRow label={t('navigation.menu.Company')} value={user.companyName} />
        )}
      </ListGroup>
    </FormScreen>
  );
}
