import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Card, IconTile, spacing, Text, Touchable } from '../../../components';

interface ReportCardProps {
  report: Schemas['AttachedReport'];
  onShowMenu?: () => void;
}

export function ReportCard({ report, onShowMenu }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
        onLongPress={onShowMenu}
        style={styles.content}
      >
        <IconTile icon={FileText} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{report.title}</Text>
          <Text variant="caption" color="textSecondary">
            {t('messaging.message.report', { number: report.number })}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
