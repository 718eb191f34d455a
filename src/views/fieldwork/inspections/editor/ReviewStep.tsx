import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  DateField,
  Notice,
  Screen,
  Section,
  Text,
  TextField,
  useFormat,
} from '../../../../components';
import { useCachedRecord } from '../../../../hooks/records/useRecord';
import { useAction } from '../../../../hooks/useAction';
import { useServices } from '../../../../hooks/useServices';
import { getToday } from '../../../../utils/dates';
import {
  type InspectionAnswers,
  isCheckRequired,
  MAX_TEXT_LENGTHS,
} from '../../../../utils/fieldwork/inspectionForm';
import { getInstallationName } from '../../../../utils/fieldwork/names';
import { joinDetails } from '../../../../utils/text';
import { Findings } from '../Findings';
import type { InspectionFormProps } from './types';

interface ReviewStepProps extends InspectionFormProps {
  answers: InspectionAnswers;
  onEdit: () => void;
  onFinish: (answers: InspectionAnswers) => Promise<void>;
}

const BACK_ACTIONS = ['GO_BACK', 'POP'];

export function ReviewStep({
  form,
  installation,
  rules,
  answers,
  onEdit,
  onFinish,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { DatePicker } = useServices();
  const site = useCachedRecord('site', installation.siteId);
  const date = useWatch({ control: form.control, name: 'date' });
  const { run, isPending, errorMessage } = useAction(onFinish);
  const { kind, items, defects } = answers;
  const defectCount = items.filter(({ verdict }) => verdict === 'fail').length + defects.length;
  const isPartial = items.some(
    ({ key, verdict }) => verdict === 'not_checked' && isCheckRequired(key, kind, rules),
  );
  const fieldProps = { form, isDisabled: isPending, isOptional: true };

  useLayoutEffect(
    () => navigation.setOptions({ title: t('inspections.review.title'), headerRight: undefined }),
    [navigation, t],
  );
  usePreventRemove(true, ({ data: { action } }) => {
    if (!BACK_ACTIONS.includes(action.type)) {
      navigation.dispatch(action);
    } else if (!isPending) {
      onEdit();
    }
  });

  return (
    <Screen
      footer={
        <>
          {errorMessage ? <Notice tone="alert" message={errorMessage} /> : null}
          <Button label={t('inspections.review.confirm')} onPress={form.handleSubmit(run)} />
          {/* This text lies where "Finish inspection" was, so a double tap cannot confirm. */}
          <Text variant="caption" color="textSecondary" isCentered style={styles.warning}>
            {t('inspections.review.immutable')}
          </Text>
        </>
      }
    >
      <Notice
        tone={defectCount > 0 ? 'defect' : 'ok'}
        title={
          defectCount > 0
            ? t('inspections.review.defects', { count: defectCount })
            : t('inspections.review.noDefect')
        }
        message={joinDetails([
          site?.name,
          getInstallationName(installation, t),
          t(`inspections.kind.${kind}`),
        ])}
      />
      {date !== getToday() && (
        <Notice tone="due" message={t('inspections.review.pastDate', { date: formatDate(date) })} />
      )}
      {isPartial && <Notice tone="due" message={t('inspections.partialNotice')} />}
      <Section
        title={t('inspections.review.answers')}
        action={isPending ? undefined : { label: t('inspections.review.edit'), onPress: onEdit }}
      >
        <Findings items={items} defects={defects} installationType={installation.type} />
      </Section>
      <Card>
        <DateField
          form={form}
          name="date"
          DatePicker={DatePicker}
          label={t('inspections.fields.date')}

          maximumDate={getToday()}
          isDisabled={isPending}
        />
        <TextField
          {...fieldProps}
          name="instrument"
          nextName="accompaniedBy"
          label={t('inspections.fields.instrument')}
          maxLength={MAX_TEXT_LENGTHS.instrument}
        />
        <TextField
          {...fieldProps}
          name="accompaniedBy"
          nextName="note"
          kind="name"
          label={t('inspections.fields.accompaniedBy')}
          maxLength={MAX_TEXT_LENGTHS.accompaniedBy}
        />
        <TextField
          {...fieldProps}
          name="note"
          kind="multiline"
          label={t('inspections.fields.generalNote')}
          maxLength={MAX_TEXT_LENGTHS.note}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ warning: { minHeight: 40 } });
