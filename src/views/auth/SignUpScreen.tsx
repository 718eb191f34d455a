import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  PasswordField,
  RadioField,
  Screen,
  TextField,
  useFormat,
  useZodForm,
} from '../../components';
import { useAuthentication } from '../../hooks/auth/useAuthentication';
import { useAction } from '../../hooks/useAction';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { LanguageSelect } from './LanguageSelect';
import { ACCOUNT_TYPES, MIN_PASSWORD_LENGTH, signUpSchema } from './schemas';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useZodForm(signUpSchema, {
    accountType: undefined,
    displayName: '',
    email: '',
    password: '',
    companyName: '',
    invitationCode: '',
  });
  const isProfessional =
    useWatch({ control: form.control, name: 'accountType' }) === 'professional';
  const { run, isPending, errorMessage } = useAction(useAuthentication().signUp, { form });
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <Screen
      footer={errorMessage && <Notice tone="alert" message={errorMessage} />}
      actions={
        <Button
          label={t('auth.signUp.submit')}
          isLoading={isPending}
          onPress={form.handleSubmit((input) => run({ ...input, language }))}
        />
      }
    >
      <RadioField
        form={form}
        name="accountType"
        label={t('auth.signUp.accountType')}
        options={ACCOUNT_TYPES.map((value) => ({
          value,
          label: t(`auth.signUp.${value}`),
          description: t(`auth.signUp.${value}Description`),
        }))}
      />
      <TextField
        form={form}
        name="displayName"
        kind="name"
        label={t('auth.signUp.name')}
        nextName="email"
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('auth.email')}
        nextName="password"
      />
      <PasswordField
        form={form}
        name="password"
        isNew
        label={t('auth.password')}
        hint={t('auth.signUp.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
        nextName={isProfessional ? 'companyName' : 'invitationCode'}
      />
      {isProfessional && (
        <TextField
          form={form}
          name="companyName"
          label={t('auth.signUp.companyName')}
          hint={t('auth.signUp.companyNameHint')}
          isOptional
          nextName="invitationCode"
        />
      )}
      <TextField
        form={form}
        name="invitationCode"
        kind="code"
        label={t('auth.signUp.invitationCode')}
        hint={t('auth.signUp.invitationCodeHint')}
        isOptional
      />
      <LanguageSelect />
    </Screen>
  );
}
