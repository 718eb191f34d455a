import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Text, TextField, useOverlays, useZodForm } from '../../../components';
import { useInvitationActions } from '../../../hooks/accounts/useInvitations';
import { useAction } from '../../../hooks/useAction';
import { useUser } from '../../../hooks/useSession';
import { codeSchema } from '../../../utils/accounts/schemas';
import type { ScreenProps } from '../../navigation/types';
import { FormScreen } from '../../shared/FormScreen';

export function AcceptInvitationScreen({
  route,
  navigation,
}: ScreenProps<'AcceptInvitation'>): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useOverlays();
  const { email } = useUser();
  const { previewInvitation, acceptInvitation } = useInvitationActions();
  const linkedCode = route.params?.code ?? '';
  const form = useZodForm(codeSchema, { code: linkedCode });

  // The e-mail's link can arrive while this screen is already open.
  useEffect(() => form.reset({ code: linkedCode }), [form, linkedCode]);

  const submission = useAction(
    async ({ code }: Schemas['InvitationCodeInput']) => {
      const { kind, inviterName, targetName, siteId } = await previewInvitation(code);
      const isConfirmed = await askConfirmation({
        title: targetName,
        message: t('accounts.acceptance.summary', {
          inviter: inviterName,
          role: t(`accounts.invitations.kinds.${kind}`),
          rights: t(`accounts.invitations.rights.${kind}`),
        }),
        confirmLabel: t('accounts.acceptance.accept'),
      });
      if (!isConfirmed) {
        return;
      }
      await acceptInvitation(code);
      if (siteId) {
        navigation.replace('SiteDetail', { siteId });
      } else {
        navigation.popTo('Company');
      }
    },
    { form },
  );

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('common.actions.continue')}
      onSubmit={form.handleSubmit(submission.run)}
    >
      <Text color="textSecondary">{t('accounts.acceptance.explanation', { email })}</Text>
      <TextField
        form={form}
        name="code"
        kind="code"
        label={t('auth.signUp.invitationCode')}
        hint={t('accounts.codeHint')}
      />
    </FormScreen>
  );
}
