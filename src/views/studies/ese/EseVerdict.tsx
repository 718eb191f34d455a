import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useFormat } from '../../../components';
import { floorMargin } from '../../../utils/studies/eseLayout';
import type { EseCalculation } from '../../../utils/studies/types';

/** Says whether the points are covered and, when not, what would cover them. */
export function EseVerdict({ calculation }: { calculation: EseCalculation }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CoverageNotice calculation={calculation} />
      {calculation.masts.some(({ isDeltaTCapped }) => isDeltaTCapped) && (
        <Notice tone="due" message={t('studies.ese.deltaTCapped')} />
      )}
      {calculation.needsSideProtection && (
        <Notice
          tone="due"
          title={t('studies.ese.tallBuilding')}
          message={t('studies.ese.tallBuildingRule')}
        />
      )}
    </>
  );
}

function CoverageNotice({ calculation }: { calculation: EseCalculation }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { minimumDeltaTUs, minimumMastHeightM } = calculation;
  const pointsByMargin = [...calculation.points].sort(
    (first, second) => first.marginM - second.marginM,
  );
  const uncoveredPoints = pointsByMargin.filter(({ isCovered }) => !isCovered);
  const worstPoint = uncoveredPoints.at(0) ?? pointsByMargin.at(0);

  if (!worstPoint) {
    return <Notice tone="neutral" message={t('studies.ese.noPoints')} />;
  }
  const textValues = {
    name: worstPoint.name,
    distance: formatQuantity(Math.abs(floorMargin(worstPoint.marginM)), 'm'),
  };
  if (worstPoint.isCovered) {
    return (
      <Notice
        tone="ok"
        title={t('studies.ese.allCovered')}
        message={t('studies.ese.smallestMargin', textValues)}
      />
    );
  }

  const title = [
    t(
      worstPoint.isMastTooShort ? 'studies.ese.mastTooShortFor' : 'studies.ese.outside',
      textValues,
    ),
    uncoveredPoints.length > 1 &&
      t('studies.ese.othersUncovered', { count: uncoveredPoints.length - 1 }),
  ];
  const remedies = [
    minimumDeltaTUs &&
      t('studies.ese.deltaTRemedy', {
        count: calculation.masts.length,
        value: formatQuantity(minimumDeltaTUs, 'µs'),
      }),
    minimumMastHeightM &&
      t(minimumDeltaTUs ? 'studies.ese.heightAlternative' : 'studies.ese.heightRemedy', {
        value: formatQuantity(minimumMastHeightM, 'm'),
      }),
    calculation.needsAnotherRod && t('studies.ese.anotherRod'),
  ];
  return (
    <Notice
      tone="alert"
      title={title.filter(Boolean).join(' ')}
      message={remedies.filter(Boolean).join(' ')}
    />
  );
}
