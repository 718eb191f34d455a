import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button, Notice, Screen, useFormat, ValueRow } from '../../../components';
import { NO_VALUE, summarizeCalculation } from '../shared/studyTexts';
import type { EditorProps } from './useStudyEditor';

interface EditorFrameProps extends EditorProps {
  children: ReactNode;
  /** Replaces the Save button. */
  actions?: ReactNode;
  /** Keeps the main result above the keyboard. */
  hasSummary?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function EditorFrame({
  editor,
  children,
  actions,
  hasSummary = true,
  scrollRef,
}: EditorFrameProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { calculation, isUpdating } = editor.preview;
  const summary = calculation ? summarizeCalculation(calculation, format, t) : NO_VALUE;
  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <>
          {editor.saveErrorMessage ? (
            <Notice tone="alert" message={editor.saveErrorMessage} />
          ) : null}
          {hasSummary && (
            <ValueRow
              isPadded={false}
              label={t('studies.result')}
              value={isUpdating ? t('studies.editor.computing') : summary}
            />
          )}
        </>
      }
      actions={actions ?? <Button label={t('studies.editor.save')} onPress={editor.save} />}
    >
      {editor.isDraftRestored && <Notice message={t('studies.draft.restored')} />}
      {children}
    </Screen>
  );
}
