import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, PasswordField, TextField, useZodForm } from '../../components';
import { useAuthentication } from '../../hooks/auth/useAuthentication';
import { useAction } from '../../hooks/useAction';
import { passwordResetSchema } from './passwordSchemas';
import { MIN_PASSWORD_LENGTH } from './schemas';
import type { ScreenProps } from '../navigation/types';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { FormScreen } from '../shared/FormScreen';
import { useCommand } from '../shared/useCommand';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const runCommand = useCommand();
  const { requestResetCode, resetPassword } = useAuthentication();
  const form = useZodForm(passwordResetSchema, { code: '', newPassword: '' });
  const submission = useAction(resetPassword, { form });
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('settings.recovery.submit')}
      onSubmit={form.handleSubmit((input) => submission.run({ ...input, email }))}
    >
      <Notice icon={Mail} message={t('settings.recovery.codeSent', { email })} />
      <TextField
        form={form}
        name="code"
        kind="code"
        label={t('settings.recovery.code')}
        hint={t('accounts.codeHint')}
        nextName="newPassword"
      />
      <PasswordField
        isNew
        form={form}
        name="newPassword"
        label={t('settings.password.new')}
        hint={t('auth.signUp.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      />
      <Button
        variant="text"
        label={t('settings.recovery.resend')}
        onPress={() =>
          runCommand({
            execute: () => requestResetCode(email),
            successMessage: t('settings.recovery.resent'),
          })
        }
      />
    </FormScreen>
  );
}
