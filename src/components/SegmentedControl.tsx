import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStyles, radius, spacing, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';
import type { ChoiceProps, OptionValue } from './types';

interface SegmentedControlProps<Value extends OptionValue> extends ChoiceProps<Value> {
  isDisabled?: boolean;
}

/** Segments that do not fit move to another line; a label is never truncated. */
export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const { color, backgroundColor } = tones[option.tone ?? 'primary'];
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            accessibilityHint={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor }]}
          >
            <Text
              variant={isSelected ? 'captionStrong' : 'label'}
              color="textSecondary"
              isCentered
              style={isSelected && { color }}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The background shows through the gaps as dividers, between lines too.
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
