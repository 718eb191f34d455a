import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Notice, TextField, useOverlays, useZodForm } from '../../components';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useAction } from '../../hooks/useAction';
import { codeSchema } from '../../utils/accounts/schemas';
import type { ScreenProps } from '../navigation/types';
import { FormScreen } from '../shared/FormScreen';

export function ConfirmEmailScreen({
  route,
  navigation,
}: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { changeEmail } = useAccountActions();
  const form = useZodForm(codeSchema, { code: '' });
  const submission = useAction(
    async (input: Schemas['EmailChangeInput']) => {
      await changeEmail(input);
      showToast(t('settings.email.changed'));
      navigation.goBack();
    },
    { form },
  );

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('common.actions.confirm')}
      onSubmit={form.handleSubmit(submission.run)}
    >
      <Notice icon={Mail} message={t('settings.email.codeSent', { email: route.params.email })} />
      <TextField
        form={form}
        name="code"
        kind="code"
        label={t('settings.recovery.code')}
        hint={t('accounts.codeHint')}
      />
    </FormScreen>
  );
}
