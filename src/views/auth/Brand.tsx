import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { spacing, Stack, Text, useTheme } from '../../components';

export function Brand(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack gap="sm" style={styles.brand}>
      <View aria-hidden>
        <Svg width={72} height={72} viewBox="14 13 80 80">
          <Rect x={14} y={13} width={80} height={80} rx={18} fill={colors.inverse} />
          <Path
            d="M58.5 27 42 50.5h10.5L49.5 66 66 42.5H55.5z"
            fill={colors.accent}
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Path
            d="M35 77.5a34 34 0 0 1 38 0"
            fill="none"
            stroke={colors.onInverse}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text variant="title" role="heading">
        Fulmara
      </Text>
      <Text color="textSecondary" isCentered>
        {t('auth.tagline')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.lg },
});
