import type { TFunction } from 'i18next';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Badge, ListRow } from '../../../components';
import { joinDetails } from '../../../utils/text';

interface ColumnRowProps {
  column: Schemas['ImportColumn'];
  /** The field that the column is imported into. */
  choice: Schemas['ImportChoice'];
  onPress: () => void;
}

export function getColumnTitle({ header, letter }: Schemas['ImportColumn'], t: TFunction): string {
  return header || t('transfer.columns.column', { letter });
}

export function ColumnRow({ column, choice, onPress }: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={getColumnTitle(column, t)}
      subtitle={joinDetails([column.letter, column.firstValue ?? t('transfer.columns.empty')])}
      subtitleLineCount={1}
      trailing={
        choice.value === 'ignored' ? (
          <Badge label={choice.label} />
        ) : (
          <Badge label={choice.label} tone="primary" icon={ArrowRight} />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}
