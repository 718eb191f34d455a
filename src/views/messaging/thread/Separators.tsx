import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ColorName, Row, spacing, Text, useFormat, useTheme } from '../../../components';
import { formatDayTitle } from '../../../utils/dayTitle';

interface SeparatorProps {
  label: string;
  textColor: ColorName;
  lineColor: ColorName;
}

function Separator({ label, textColor, lineColor }: SeparatorProps): ReactElement {
  const lineStyle = [styles.line, { backgroundColor: useTheme().colors[lineColor] }];
  return (
    <Row gap="md" style={styles.separator}>
      <View style={lineStyle} />
      <Text variant="small" color={textColor} role="heading">
        {label}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

export function DaySeparator({ time }: { time: string }): ReactElement {
  const { t } = useTranslation();
  const label = formatDayTitle(time, t, useFormat());
  return <Separator label={label} textColor="textSecondary" lineColor="border" />;
}

export function UnreadSeparator(): ReactElement {
  const { t } = useTranslation();
  return (
    <Separator label={t('messaging.thread.newMessages')} textColor="primary" lineColor="primary" />
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  line: { flex: 1, height: 1 },
});
