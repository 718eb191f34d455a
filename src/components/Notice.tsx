import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { radius, spacing, type Tone, useTheme } from './theme';
import type { Action } from './types';

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  action?: Action;
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  ok: CircleCheck,
  due: CircleAlert,
  defect: Wrench,
  alert: TriangleAlert,
};

export function Notice({
  tone = 'primary',
  title,
  message,
  icon: Glyph = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, action && styles.withAction, { backgroundColor }]}>
      <View aria-hidden>
        <Glyph color={color} size={20} />
      </View>
      <View style={styles.body}>
        <View accessible role={tone === 'alert' ? 'alert' : undefined} aria-live="polite">
          {title ? (
            <Text variant="captionStrong" style={{ color }}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" style={{ color }}>
              {message}
            </Text>
          ) : null}
        </View>
        {action && <Button variant="text" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  withAction: { paddingBottom: 0 },
  body: { flex: 1 },
});
