import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../components';
import { BUILDING_CATEGORIES } from '../../../utils/studies/categories';
import type { LevelCalculation } from '../../../utils/studies/types';
import { InputList } from '../shared/InputList';
import { listCategoryRows, listStructureRows } from '../shared/inputRows';
import { LevelResult } from './LevelResult';

export function LevelDetail({ calculation }: { calculation: LevelCalculation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <LevelResult calculation={calculation} />
      <InputList
        title={t('studies.detail.inputs')}
        rows={[
          ...listStructureRows(calculation, format, t),
          ...listCategoryRows(BUILDING_CATEGORIES, calculation.inputs, t),
        ]}
      />
    </>
  );
}
