import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, spacing } from '../../components';

export function SourceStateBadge({ isLive }: { isLive: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      {isLive ? (
        <Badge tone="ok" icon={Radio} label={t('monitoring.sources.live')} />
      ) : (
        <Badge tone="alert" icon={TriangleAlert} label={t('monitoring.sources.down')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.xs } });
