import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Notice, PasswordField, useOverlays, useZodForm } from '../../components';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useAction } from '../../hooks/useAction';
import { passwordChangeSchema } from '../auth/passwordSchemas';
import { MIN_PASSWORD_LENGTH } from '../auth/schemas';
import type { ScreenProps } from '../navigation/types';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { FormScreen } from '../shared/FormScreen';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { changePassword } = useAccountActions();
  const form = useZodForm(passwordChangeSchema, { password: '', newPassword: '' });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useAction(
    async (input: Schemas['PasswordChangeInput']) => {
      await changePassword(input);
      showToast(t('settings.password.changed'));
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
      <PasswordField
        form={form}
        name="password"
        label={t('settings.password.current')}
        nextName="newPassword"
      />
      <PasswordField
        isNew
        form={form}
        name="newPassword"
        label={t('settings.password.new')}
        hint={t('auth.signUp.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      />
      <Notice message={t('settings.password.otherDevices')} />
    </FormScreen>
  );
}
