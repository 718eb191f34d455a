import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, Icon, spacing, Text, TOUCH_TARGET, Touchable } from '../../components';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useIsOnline } from '../../hooks/useIsOnline';

interface BannerContent {
  icon: LucideIcon;
  text: string;
  isError?: boolean;
}

/** A write that syncs at its first attempt shows nothing, so autosaves do not move the form. */
function useBannerContent(): BannerContent | undefined {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pendingCount: count, rejectedCount, hasBacklog } = useSyncSummary();
  if (rejectedCount > 0) {
    const text = t('sync.banner.rejected', { count: rejectedCount });
    return { icon: TriangleAlert, text, isError: true };
  }
  if (!isOnline) {
    const text = count > 0 ? t('sync.banner.offlinePending', { count }) : t('sync.banner.offline');
    return { icon: CloudOff, text };
  }
  return hasBacklog && count > 0
    ? { icon: CloudUpload, text: t('sync.banner.syncing', { count }) }
    : undefined;
}

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const content = useBannerContent();
  if (!content) {
    return null;
  }
  const color = content.isError ? 'alert' : 'onInverse';
  return (
    <Touchable
      aria-live="polite"
      accessibilityHint={t('sync.banner.hint')}
      onPress={() => navigation.navigate('Sync')}
      style={[styles.banner, content.isError && styles.error]}
    >
      <Icon icon={content.icon} color={color} size={18} />
      <Text variant="label" color={color} style={styles.text}>
        {content.text}
      </Text>
      <Icon icon={ChevronRight} color={color} size={18} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.inverse,
  },
  error: { backgroundColor: colors.alertContainer },
  text: { flex: 1 },
}));
