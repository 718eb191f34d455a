import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row, useFormat } from '../../../components';
import type { EseCalculation } from '../../../utils/studies/types';
import type { LayoutEditor } from './useLayoutEditor';

interface RemedyChipsProps {
  calculation: EseCalculation;
  onApply: LayoutEditor['raiseMasts'];
}

export function RemedyChips({ calculation, onApply }: RemedyChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { minimumDeltaTUs, minimumMastHeightM } = calculation;
  if (minimumDeltaTUs === undefined && minimumMastHeightM === undefined) {
    return null;
  }
  return (
    <Row isWrapping>
      {minimumDeltaTUs !== undefined && (
        <Chip
          icon={Zap}
          label={t('studies.ese.applyDeltaT', { value: formatQuantity(minimumDeltaTUs, 'µs') })}
          onPress={() => onApply('deltaTUs', minimumDeltaTUs)}
        />
      )}
      {minimumMastHeightM !== undefined && (
        <Chip
          icon={ArrowUpToLine}
          label={t('studies.ese.applyHeight', { value: formatQuantity(minimumMastHeightM, 'm') })}
          onPress={() => onApply('heightM', minimumMastHeightM)}
        />
      )}
    </Row>
  );
}
