import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { type ColorName, Icon, Row, spacing, Text } from '../../components';

type SiteLabel = Schemas['SiteLabel'];

const APPEARANCES: Record<SiteLabel, { icon: LucideIcon; color: ColorName }> = {
  check_after_strike: { icon: Zap, color: 'alert' },
  sensor_fault: { icon: TriangleAlert, color: 'alert' },
  not_monitored: { icon: EyeOff, color: 'due' },
  never_inspected: { icon: ClipboardX, color: 'due' },
  no_installation: { icon: CircleDashed, color: 'due' },
  approximate_location: { icon: MapPin, color: 'textSecondary' },
};

/** What a site's status alone does not say. */
export function SiteLabels({ labels }: { labels: readonly SiteLabel[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.labels}>
      {labels.map((label) => (
        <Row key={label} gap="xs" style={styles.label}>
          <Icon {...APPEARANCES[label]} size={14} />
          <Text variant="caption" color={APPEARANCES[label].color}>
            {t(`sites.labels.${label}`)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { maxWidth: '100%' },
});
