import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { rowStyles } from './ListRow';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';
import type { ChoiceProps, OptionValue } from './types';

interface RowTextProps {
  label: string;
  description?: string;
  isDisabled?: boolean;
  /** For a `label` that repeats on the screen. */
  accessibilityLabel?: string;
}

interface ChoiceRowProps extends RowTextProps {
  role: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
  /** The indicator. The whole row is the control. */
  children: ReactElement;
}

function ChoiceRow({
  role,
  label,
  description,
  isChecked,
  isDisabled,
  accessibilityLabel = label,
  onPress,
  children,
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      <View style={rowStyles.text}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        {children}
      </View>
    </Touchable>
  );
}

export interface ToggleRowProps extends RowTextProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...textProps }: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ChoiceRow role="switch" isChecked={value} onPress={() => onChange(!value)} {...textProps}>
      <Switch
        value={value}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.onInverse}
      />
    </ChoiceRow>
  );
}

export function CheckboxRow({ value, onChange, ...textProps }: ToggleRowProps): ReactElement {
  return (
    <ChoiceRow role="checkbox" isChecked={value} onPress={() => onChange(!value)} {...textProps}>
      <Icon
        icon={value ? SquareCheck : Square}
        color={value ? 'primary' : 'inputBorder'}
        size={24}
      />
    </ChoiceRow>
  );
}

interface RadioRowProps extends RowTextProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ChoiceRow role="radio" isChecked={isSelected} {...rowProps}>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'inputBorder'}
        size={24}
      />
    </ChoiceRow>
  );
}

export function RadioGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
