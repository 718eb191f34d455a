import { type ComponentType, type ReactElement, useLayoutEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AsyncContent } from '../../../components';
import { useSite } from '../../../hooks/records/useSites';
import { useSiteStudies, useStudy } from '../../../hooks/studies/useStudies';
import type { StudyContext } from '../../../utils/studies/studyForm';
import type { StudyKind } from '../../../utils/studies/types';
import type { ScreenProps } from '../../navigation/types';
import { ConventionalEditor } from '../conventional/ConventionalEditor';
import { EseEditor } from '../ese/EseEditor';
import { LevelEditor } from '../level/LevelEditor';
import { RiskEditor } from '../risk/RiskEditor';
import { type EditorProps, useStudyEditor } from './useStudyEditor';

const EDITORS: Record<StudyKind, ComponentType<EditorProps>> = {
  level: LevelEditor,
  ese: EseEditor,
  conventional: ConventionalEditor,
  risk: RiskEditor,
};

export function StudyEditorScreen({ route, navigation }: ScreenProps<'StudyEditor'>): ReactElement {
  const { siteId, kind, sourceStudyId } = route.params;
  const { t } = useTranslation();
  const site = useSite(siteId);
  const source = useStudy(sourceStudyId);
  // Earlier studies only preset values, so the form also opens when they cannot be loaded.
  const studies = useSiteStudies(siteId);

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(`studies.kinds.${kind}`) });
  }, [navigation, kind, t]);

  const isWaiting = studies.isLoading || (sourceStudyId !== undefined && !source.data);
  return (
    <AsyncContent
      data={isWaiting ? undefined : site.data}
      errorMessage={site.errorMessage ?? source.errorMessage}
      onRetry={() => Promise.all([site.refresh(), source.refresh()])}
    >
      {(loadedSite) => (
        <StudyForm
          kind={kind}
          site={loadedSite}
          studies={studies.data ?? []}
          source={source.data}
        />
      )}
    </AsyncContent>
  );
}

function StudyForm(context: StudyContext): ReactElement {
  const { form, editor } = useStudyEditor(context);
  const Editor = EDITORS[context.kind];
  return (
    <FormProvider {...form}>
      <Editor editor={editor} />
    </FormProvider>
  );
}
