import { type ReactElement, useEffect } from 'react';

import { Notice } from '../../../components';
import { useSiteImport } from '../../../hooks/transfer/useSiteImport';
import { useAction } from '../../../hooks/useAction';
import { useUser } from '../../../hooks/useSession';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { ImportingStep } from './ImportingStep';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';
import { RequestProgress } from './RequestProgress';
import { ResultStep } from './ResultStep';

export function SiteImportScreen(): ReactElement {
  const { session, step, fileName, isFileTooLarge, options, preview, request } = useSiteImport();
  const { run, errorMessage, clearError } = useAction((task: () => Promise<void>) => task());
  const { planId } = useUser();
  useUnsavedChangesGuard(Object.keys(options).length > 0 && step !== 'result' && !request);

  // The user can buy a larger plan from the preview, and return to it.
  useEffect(() => {
    if (session.store.getState().step === 'preview') {
      void run(session.refreshPreview);
    }
  }, [planId, run, session]);

  const errorNotice = errorMessage ? <Notice tone="alert" message={errorMessage} /> : null;
  const chooseFile = (): Promise<boolean> => run(session.chooseFile);
  const goForward = (): Promise<boolean> => run(session.goForward);

  function goBack(): void {
    clearError();
    session.goBack();
  }

  if (request) {
    const Progress = request.kind === 'import' ? ImportingStep : RequestProgress;
    return <Progress fileName={fileName} request={request} />;
  }
  if (!preview || step === 'file') {
    return (
      <FileStep
        fileName={fileName}
        isFileTooLarge={isFileTooLarge}
        errorMessage={errorMessage}
        onChooseFile={chooseFile}
      />
    );
  }
  switch (step) {
    case 'columns':
      return (
        <ColumnsStep
          fileName={fileName}
          preview={preview}
          fields={options.fields ?? preview.columns.map((column) => column.field)}
          errorNotice={errorNotice}
          onFieldsChange={(fields) => session.changeOptions({ fields })}
          onSheetChange={(sheetName) => run(() => session.chooseSheet(sheetName))}
          onChooseFile={chooseFile}
          onContinue={goForward}
        />
      );
    case 'questions':
      return (
        <QuestionsStep
          questions={preview.questions}
          options={options}
          errorNotice={errorNotice}
          onAnswer={session.changeOptions}
          onBack={goBack}
          onContinue={goForward}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={preview}
          errorNotice={errorNotice}
          onBack={goBack}
          onImport={() => run(session.importSites)}
        />
      );
    case 'result':
      return <ResultStep summary={preview.summary} />;
  }
}
