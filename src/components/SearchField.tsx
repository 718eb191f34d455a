import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useInputStyles } from './form/inputStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createStyles, spacing, useTheme } from './theme';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[inputStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('common.fields.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { paddingLeft: spacing.md, borderColor: colors.border },
  input: { paddingHorizontal: spacing.sm },
}));
