import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Badge, ListGroup, ListRow, Notice, Section, Text, useFormat } from '../../../components';
import { PROTECTION_CATEGORIES } from '../../../utils/studies/categories';
import type { RiskCalculation } from '../../../utils/studies/types';
import { getOptionLabel } from '../shared/studyTexts';

type Solution = Schemas['RiskSolution'];

interface RiskSolutionsProps {
  calculation: RiskCalculation;
  /** Absent for a stored study. */
  onApply?: (solution: Solution) => void;
}

export function RiskSolutions({ calculation, onApply }: RiskSolutionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatScientific } = useFormat();

  function renderSolution(solution: Solution, index: number): ReactElement {
    const measures = PROTECTION_CATEGORIES.filter((name) => solution[name] !== 'none').map((name) =>
      t(`risk.solutions.${name}`, { value: getOptionLabel(t, name, solution[name]) }),
    );
    const isApplied = PROTECTION_CATEGORIES.every(
      (name) => solution[name] === calculation.inputs[name],
    );
    return (
      <ListRow
        key={index}
        title={`R1 = ${formatScientific(solution.r1)}`}
        detail={measures.join('\n') || t('risk.solutions.noMeasure')}
        trailing={
          isApplied ? (
            <Badge tone="ok" icon={Check} label={t('risk.solutions.applied')} />
          ) : (
            onApply && (
              <Text variant="captionStrong" color="primary">
                {t('risk.solutions.apply')}
              </Text>
            )
          )
        }
        onPress={onApply && (() => onApply(solution))}
      />
    );
  }

  return (
    <Section title={t('risk.solutions.title')}>
      {calculation.solutions.length === 0 ? (
        <Notice tone="due" message={t('risk.solutions.none')} />
      ) : (
        <ListGroup>{calculation.solutions.map(renderSolution)}</ListGroup>
      )}
    </Section>
  );
}
