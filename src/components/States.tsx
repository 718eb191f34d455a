import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconTile } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { spacing, type Tone, useTheme } from './theme';
import type { Action } from './types';

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.states.loading')}
      style={styles.state}
    >
      <ActivityIndicator size="large" color={colors.primary} />
    </View>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Names the next step. */
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Stack gap="xs" style={styles.column}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <Stack style={styles.column}>
          <Button {...action} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Stack>
      )}
    </View>
  );
}

interface ErrorStateProps {
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="alert"
      title={t('common.states.errorTitle')}
      message={message ?? t('common.states.errorMessage')}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}

interface AsyncContentProps<Data> {
  /** `undefined` until the first load succeeds. */
  data: Data | undefined;
  errorMessage?: string;
  onRetry: () => unknown;
  /** Shown when `data` is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Chooses among the loading, error, empty and loaded states. Data outlives a failed refresh. */
export function AsyncContent<Data>({
  data,
  errorMessage,
  onRetry,
  empty,
  children,
}: AsyncContentProps<Data>): ReactNode {
  if (data === undefined) {
    return errorMessage ? (
      <ErrorState message={errorMessage} onRetry={onRetry} />
    ) : (
      <LoadingState />
    );
  }
  if (empty && Array.isArray(data) && data.length === 0) {
    return empty;
  }
  return children(data);
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  column: { width: '100%', maxWidth: 320 },
});
