import { createDateFormatter, type DateFormatter } from './dateFormat';
import { formatDecimalInput } from './decimal';
import type { Language } from './language';
import { createNumberFormatter, type NumberFormatter } from './numberFormat';

export interface Formatter extends NumberFormatter, DateFormatter {
  language: Language;
  /** The editable text of a number field: no grouping, and empty for `undefined`. */
  formatInput: (value: number | undefined) => string;
}

function createFormatter(language: Language): Formatter {
  return {
    language,
    formatInput: (value) => formatDecimalInput(value, language),
    ...createNumberFormatter(language),
    ...createDateFormatter(language),
  };
}

const FORMATTERS: Record<Language, Formatter> = {
  fr: createFormatter('fr'),
  en: createFormatter('en'),
  es: createFormatter('es'),
  pt: createFormatter('pt'),
};

/** Returns the formatter of `language`; its identity is stable. */
export function getFormatter(language: Language): Formatter {
  return FORMATTERS[language];
}
