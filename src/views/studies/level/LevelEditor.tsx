import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '../../../components';
import { BUILDING_CATEGORIES } from '../../../utils/studies/categories';
import { EditorFrame } from '../editor/EditorFrame';
import { FlashDensitySection } from '../editor/FlashDensitySection';
import { PreviewArea } from '../editor/PreviewArea';
import { CategoryFields, StructureFields, StudyNameField } from '../editor/StudyFields';
import type { EditorProps } from '../editor/useStudyEditor';
import { MethodSection } from '../shared/MethodSection';
import { LevelResult } from './LevelResult';

export function LevelEditor({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { calculation } = editor.preview;
  return (
    <EditorFrame editor={editor}>
      <Section title={t('studies.building')}>
        <StructureFields />
      </Section>
      <FlashDensitySection />
      <Section title={t('studies.level.useTitle')}>
        <Text variant="caption" color="textSecondary">
          {t('studies.level.useHint')}
        </Text>
        <CategoryFields categories={BUILDING_CATEGORIES} />
      </Section>
      <Section title={t('studies.result')}>
        <PreviewArea preview={editor.preview}>
          {calculation?.kind === 'level' && <LevelResult calculation={calculation} />}
        </PreviewArea>
      </Section>
      <StudyNameField />
      <MethodSection method="simplified" />
    </EditorFrame>
  );
}
