import type { TFunction } from 'i18next';
import type { Inspection } from '../../../api/types';
import type { RecordKind, RecordOf } from '../../../store/records/kinds';
import type { Formatter } from '../../../utils/formatter';
import { describeInspection } from './describeInspection';
import { describeInstallation } from './describeInstallation';
import { describeSite } from './describeSite';
import type { FieldText } from './fieldText';

/** Words one side of a conflict's difference. A defect has no editable field, so no conflict. */
export function describeField(
  record: RecordOf<RecordKind>,
  name: string,
  t: TFunction,
  formatter: Formatter,
): FieldText {
  if ('address' in record) {
    return describeSite(record, t, formatter)[name];
  }
  if ('standard' in record) {
    return describeInstallation(record, t, formatter)[name];
  }
  return describeInspection(record as Inspection, t, formatter)[name];
}
