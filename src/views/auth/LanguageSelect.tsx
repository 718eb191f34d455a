import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select, useFormat } from '../../components';
import { useSession } from '../../hooks/useSession';
import { LANGUAGE_OPTIONS } from '../../utils/language';

/** Changes the app's language before there is an account to hold it. */
export function LanguageSelect(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { setLanguage } = useSession();
  return (
    <Select
      label={t('auth.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
