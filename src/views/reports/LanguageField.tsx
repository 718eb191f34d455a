import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components';
import type { FieldBinding } from '../../components/form/useField';
import { LANGUAGE_OPTIONS } from '../../utils/language';

export function LanguageField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return <SelectField {...binding} label={t('reports.language')} options={LANGUAGE_OPTIONS} />;
}
