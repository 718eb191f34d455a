import { useTranslation } from 'react-i18next';

import { type Formatter, getFormatter } from '../utils/formatter';
import { parseLanguageTag } from '../utils/language';

/** Returns the number and date formatting functions of the current language. */
export function useFormat(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(parseLanguageTag(i18n.language));
}
