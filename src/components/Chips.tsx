import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, radius, spacing, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';
import type { Action, ChoiceProps, Option, OptionValue } from './types';

interface ChipProps extends Action {
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  onPress,
  isSelected = false,
  role = 'button',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A single choice on one line, which scrolls under the screen's margins. */
export function ChipRow<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.fullWidth}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.line}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

interface MultiChipRowProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A multiple choice that wraps, so that every selected chip is visible. */
export function MultiChipRow<Value extends OptionValue>({
  label,
  options,
  values,
  onChange,
}: MultiChipRowProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.wrapping}>
      {options.map((option) => {
        const isSelected = values.includes(option.value);
        const otherValues = values.filter((value) => value !== option.value);
        return (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            icon={isSelected ? Check : undefined}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherValues : [...values, option.value])}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET - 2 * spacing.xs,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  fullWidth: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  line: { gap: 6, paddingHorizontal: spacing.lg },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
