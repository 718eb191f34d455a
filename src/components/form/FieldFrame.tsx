import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utils/text';
import { Stack } from '../Layout';
import { Text } from '../Text';

export interface FieldTexts {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  isOptional?: boolean;
}

interface FieldFrameProps extends FieldTexts {
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  isOptional,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="label" color="textSecondary">
        {joinDetails([label, isOptional && t('common.fields.optional')])}
      </Text>
      {children}
      {errorMessage ? (
        <Text variant="caption" color="alert" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
