import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Section, spacing, Stack, Text, useFormat } from '../../../components';
import type { RiskCalculation } from '../../../utils/studies/types';

const FORMULAS = [
  'RA = ND·PTA·PB·LA',
  'RB = ND·PB·LB',
  'RC = ND·PC·LC',
  'RM = NM·PM·LC',
  'RU = (NL + NDJ)·PTU·PEB·PLD·CLD·LA',
  'RV = (NL + NDJ)·PEB·PLD·CLD·LB',
  'RW = (NL + NDJ)·PSPD·PLD·CLD·LC',
  'RZ = NI·PSPD·PLI·CLI·LC',
];

// A result's field is its symbol in lower case.
const STRUCTURE_SYMBOLS = ['AD', 'AM', 'ND', 'NM', 'PB', 'PEB', 'PSPD', 'KS1'] as const;
const LINE_SYMBOLS = [
  'CI',
  'CE',
  'CT',
  'NL',
  'NI',
  'NDJ',
  'CLD',
  'CLI',
  'PLD',
  'PLI',
  'KS3',
  'KS4',
] as const;
const ZONE_SYMBOLS = [
  'rt',
  'rp',
  'rf',
  'hz',
  'LF',
  'LO',
  'PTA',
  'PTU',
  'KS2',
  'PC',
  'PM',
  'LA',
  'LB',
  'LC',
] as const;

const MIN_PLAIN_VALUE = 0.001;

export function RiskWorking({ calculation }: { calculation: RiskCalculation }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('studies.working')}>
      <Card>
        <Text variant="caption" color="textSecondary">
          {FORMULAS.join('\n')}
        </Text>
        <FactorGroup
          title={t('risk.steps.structure')}
          symbols={STRUCTURE_SYMBOLS}
          values={calculation}
        />
        {calculation.lines.map((line, index) => (
          <FactorGroup key={index} title={line.name} symbols={LINE_SYMBOLS} values={line} />
        ))}
        {calculation.zones.map((zone, index) => (
          <FactorGroup key={index} title={zone.name} symbols={ZONE_SYMBOLS} values={zone} />
        ))}
        <Text variant="caption" color="textSecondary">
          {t('risk.result.units')}
        </Text>
      </Card>
    </Section>
  );
}

interface FactorGroupProps<Name extends string> {
  title: string;
  symbols: readonly Name[];
  values: NoInfer<Record<Lowercase<Name>, number>>;
}

function FactorGroup<Name extends string>({
  title,
  symbols,
  values,
}: FactorGroupProps<Name>): ReactElement {
  const { formatScientific, formatSignificant } = useFormat();
  return (
    <Stack gap="xs">
      <Text variant="captionStrong">{title}</Text>
      <Row isWrapping style={styles.factors}>
        {symbols.map((symbol) => {
          const value = values[symbol.toLowerCase() as Lowercase<Name>];
          return (
            <Text key={symbol} variant="caption">
              {`${symbol} = ${value < MIN_PLAIN_VALUE ? formatScientific(value) : formatSignificant(value, 4)}`}
            </Text>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ factors: { rowGap: 2, columnGap: spacing.lg } });
