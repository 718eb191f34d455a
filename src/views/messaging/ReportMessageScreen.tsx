import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Notice,
  RadioField,
  Screen,
  TextField,
  useOverlays,
  useZodForm,
} from '../../components';
import { useConversationActions } from '../../hooks/messaging/useConversationActions';
import { useAction } from '../../hooks/useAction';
import { optionalText } from '../../utils/fieldSchemas';
import type { ScreenProps } from '../navigation/types';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';

const REASONS = ['spam', 'abuse', 'fraud', 'other'] as const;
const schema = z.object({ reason: z.enum(REASONS), comment: optionalText(1000) });

export function ReportMessageScreen({
  route,
  navigation,
}: ScreenProps<'ReportMessage'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { reportMessage } = useConversationActions();
  const form = useZodForm(schema, { reason: undefined, comment: '' });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  const submission = useAction(
    async (input: z.output<typeof schema>) => {
      await reportMessage(route.params.messageId, input);
      showToast(t('messaging.report.done'));
      allowLeave();
      navigation.goBack();
    },
    { form },
  );

  return (
    <Screen
      footer={submission.errorMessage && <Notice tone="alert" message={submission.errorMessage} />}
      actions={
        <Button label={t('messaging.report.submit')} onPress={form.handleSubmit(submission.run)} />
      }
    >
      <Notice message={t('messaging.report.explanation', { name: route.params.senderName })} />
      <RadioField
        form={form}
        name="reason"
        label={t('messaging.report.reason')}
        options={REASONS.map((value) => ({ value, label: t(`messaging.report.reasons.${value}`) }))}
      />
      <TextField
        form={form}
        name="comment"
        kind="multiline"
        label={t('messaging.report.comment')}
        isOptional
      />
    </Screen>
  );
}
