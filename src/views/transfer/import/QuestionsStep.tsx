import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button, RadioGroup, Screen, Stack, Text } from '../../../components';
import { StepHeading } from './StepHeading';

interface QuestionsStepProps {
  questions: Schemas['ImportQuestion'][];
  options: Schemas['ImportOptions'];
  errorNotice: ReactNode;
  onAnswer: (answer: Schemas['ImportOptions']) => void;
  onBack: () => void;
  onContinue: () => unknown;
}

export function QuestionsStep({
  questions,
  options,
  errorNotice,
  onAnswer,
  onBack,
  onContinue,
}: QuestionsStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={errorNotice}
      actions={
        <>
          <Button variant="secondary" label={t('common.actions.back')} onPress={onBack} />
          <Button
            label={t('common.actions.continue')}
            isDisabled={questions.some(({ option }) => !options[option])}
            onPress={onContinue}
          />
        </>
      }
    >
      <StepHeading
        title={t('transfer.questions.title', { count: questions.length })}
        message={t('transfer.questions.message')}
      />
      {questions.map(({ option, text, choices }) => (
        <Stack key={option} gap="sm">
          <Text variant="bodyStrong">{text}</Text>
          <RadioGroup
            label={text}
            options={choices}
            value={options[option]}
            onChange={(value) => onAnswer({ [option]: value })}
          />
        </Stack>
      ))}
    </Screen>
  );
}
