import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { PasswordField, TextField, useZodForm } from '../../components';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useAction } from '../../hooks/useAction';
import { emailChangeSchema } from '../../utils/accounts/schemas';
import type { ScreenProps } from '../navigation/types';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { FormScreen } from '../shared/FormScreen';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation();
  const { requestEmailChange } = useAccountActions();
  const form = useZodForm(emailChangeSchema, { email: '', password: '' });
  useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useAction(
    async (input: Schemas['EmailChangeRequestInput']) => {
      await requestEmailChange(input);
      navigation.replace('ConfirmEmail', { email: input.email });
    },
    { form },
  );

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('settings.recovery.sendCode')}
      onSubmit={form.handleSubmit(submission.run)}
    >
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('settings.email.new')}
        hint={t('settings.email.hint')}
        nextName="password"
      />
      <PasswordField form={form} name="password" label={t('settings.password.current')} />
    </FormScreen>
  );
}
