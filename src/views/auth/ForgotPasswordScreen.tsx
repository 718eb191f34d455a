import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button, Text, TextField, useZodForm } from '../../components';
import { useAuthentication } from '../../hooks/auth/useAuthentication';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../navigation/types';
import { FormScreen } from '../shared/FormScreen';
import { resetRequestSchema } from './passwordSchemas';

export function ForgotPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { requestResetCode } = useAuthentication();
  const form = useZodForm(resetRequestSchema, { email: route.params?.email ?? '' });
  const submission = useAction(
    async ({ email }: Schemas['PasswordResetRequestInput']) => {
      await requestResetCode(email);
      navigation.navigate('ResetPassword', { email });
    },
    { form },
  );

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('settings.recovery.sendCode')}
      onSubmit={form.handleSubmit(submission.run)}
    >
      <Text color="textSecondary">{t('settings.recovery.explanation')}</Text>
      <TextField form={form} name="email" kind="email" label={t('auth.email')} />
      <Button
        variant="text"
        label={t('settings.recovery.hasCode')}
        onPress={form.handleSubmit((input) => navigation.navigate('ResetPassword', input))}
      />
    </FormScreen>
  );
}
