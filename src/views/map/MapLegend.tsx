import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  createStyles,
  IconTile,
  MapPin,
  radius,
  Row,
  Sheet,
  spacing,
  STATUS_ICONS,
  Text,
  useTheme,
} from '../../components';
import { SITE_STATUSES } from '../../utils/sites/siteList';
import { getStrikeColors, STRIKE_AGE_BANDS } from './strikeShapes';

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <View aria-hidden style={styles.symbol}>
        {children}
      </View>
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

function StrikeDot({ opacity, size }: { opacity: number; size: number }): ReactElement {
  const styles = useStyles();
  const { fillColor, strokeColor } = getStrikeColors(opacity, useTheme());
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fillColor, borderColor: strokeColor },
      ]}
    />
  );
}

interface MapLegendProps {
  isVisible: boolean;
  onClose: () => void;
}

export function MapLegend(sheetProps: MapLegendProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet title={t('map.legend.title')} {...sheetProps}>
      <Card isPadded={false} style={styles.card}>
        {SITE_STATUSES.map((status) => (
          <LegendEntry key={status} label={t(`map.legend.${status}`)}>
            <MapPin icon={STATUS_ICONS[status]} tone={status} />
          </LegendEntry>
        ))}
        <LegendEntry label={t('sites.labels.check_after_strike')}>
          <MapPin icon={STATUS_ICONS.alert} tone="due" />
        </LegendEntry>
        <LegendEntry label={t('map.legend.cluster')}>
          <MapPin icon={STATUS_ICONS.alert} tone="alert" label="3" />
        </LegendEntry>
        <LegendEntry label={t('sites.fields.alertRadiusKm')}>
          <View style={[styles.circle, styles.ring]} />
        </LegendEntry>
      </Card>
      <Card isPadded={false} style={styles.card}>
        {STRIKE_AGE_BANDS.map(({ maxAgeHours, opacity }) => (
          <LegendEntry key={maxAgeHours} label={t('map.legend.strikeAge', { hours: maxAgeHours })}>
            <StrikeDot opacity={opacity} size={11} />
          </LegendEntry>
        ))}
        <LegendEntry label={t('map.legend.strikeSize')}>
          <StrikeDot opacity={1} size={20} />
        </LegendEntry>
        <LegendEntry label={t('map.legend.forecast')}>
          <IconTile icon={CloudLightning} tone="due" size={32} />
        </LegendEntry>
      </Card>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.sm },
  symbol: { width: 60, height: 48, alignItems: 'center', justifyContent: 'center' },
  circle: { borderWidth: 1, borderRadius: radius.pill },
  ring: { width: 32, height: 32, borderStyle: 'dashed', borderColor: colors.primary },
}));
