import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  Badge,
  ListGroup,
  Row,
  Section,
  spacing,
  Stack,
  Text,
  useFormat,
  ValueRow,
} from '../../../components';
import { useInspectionRules } from '../../../hooks/records/useInspectionRules';
import { getItemTitle } from '../../../utils/fieldwork/names';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { SeverityBadge } from '../defects/SeverityBadge';
import { VERDICT_TONES } from './verdictTones';

type Item = Schemas['InspectionItem'];

interface FindingsProps {
  items: readonly Item[];
  defects: readonly Schemas['InspectionDefect'][];
  installationType: Schemas['InstallationType'] | undefined;
}

const VERDICT_ICONS: Record<Schemas['ItemVerdict'], LucideIcon> = {
  ok: CircleCheck,
  warn: CircleAlert,
  fail: CircleX,
  not_checked: CircleMinus,
};

// A reading just above the limit must not be rounded down to it.
const MAX_FRACTION_DIGITS = 4;

/** The answers of an inspection, read-only. */
export function Findings({ items, defects, installationType }: FindingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        {items.map((item) => {
          const { key, verdict = 'not_checked', note, photos } = item;
          return (
            <Stack key={key} gap="sm" style={styles.entry}>
              <Row>
                <Text variant="bodyStrong" style={styles.title}>
                  {getItemTitle(key, installationType, t)}
                </Text>
                <Badge
                  label={t(`inspections.verdict.${verdict}`)}
                  tone={VERDICT_TONES[verdict]}
                  icon={VERDICT_ICONS[verdict]}
                />
              </Row>
              <ItemReadings item={item} />
              {note ? <Text selectable>{note}</Text> : null}
              <PhotoStrip photos={photos} />
            </Stack>
          );
        })}
      </ListGroup>
      {defects.length > 0 && (
        <Section title={t('inspections.defects.title')}>
          <ListGroup>
            {defects.map(({ text, severity, photos }, index) => (
              <Stack key={index} gap="sm" style={styles.entry}>
                <SeverityBadge severity={severity} />
                <Text selectable>{text}</Text>
                <PhotoStrip photos={photos} />
              </Stack>
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

function ItemReadings({ item: { key, value, measurements } }: { item: Item }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormat();
  const limitOhm = useInspectionRules().data?.earthLimitOhm ?? Infinity;
  if (key === 'counter') {
    return (
      <ValueRow
        isPadded={false}
        label={t('inspections.fields.reading')}
        value={value === undefined ? t('common.notRecorded') : formatNumber(value)}
      />
    );
  }
  if (key !== 'earth_resistance') {
    return null;
  }
  const readings = measurements?.length
    ? measurements
    : [{ name: t('inspections.fields.resistance'), valueOhm: value }];
  return (
    <>
      {readings.map(({ name, valueOhm }, index) => (
        <ValueRow
          key={index}
          isPadded={false}
          label={name}
          value={
            valueOhm === undefined
              ? t('inspections.notMeasured')
              : formatQuantity(valueOhm, 'Ω', MAX_FRACTION_DIGITS)
          }
          color={valueOhm !== undefined && valueOhm > limitOhm ? 'alert' : 'text'}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { padding: spacing.lg },
  title: { flex: 1 },
});
