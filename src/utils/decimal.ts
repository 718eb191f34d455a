import type { Language } from './language';

/** Digits, optionally grouped by spaces, with at most one comma or point. */
const DECIMAL_PATTERN = /^[-+−]?((\d+|\d{1,3}(\s\d{3})+)([.,]\d*)?|[.,]\d+)$/;
/** `1,250` or `12.500`: the separator could mark decimals or thousands. */
const THOUSANDS_PATTERN = /^[-+−]?[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reports whether `text` has two readings. The thousands reading is ruled out when it exceeds
 * `maxMagnitude`, so the latitude `45.764` has only one.
 */
export function isAmbiguousDecimal(text: string, maxMagnitude = Infinity): boolean {
  return THOUSANDS_PATTERN.test(text.trim()) && Number(text.replace(/\D/g, '')) <= maxMagnitude;
}

/**
 * Parses a number typed with a decimal comma or point, in any language.
 * Returns `undefined` when `text` is empty, malformed or ambiguous.
 */
export function parseDecimal(text: string, maxMagnitude = Infinity): number | undefined {
  if (!DECIMAL_PATTERN.test(text.trim()) || isAmbiguousDecimal(text, maxMagnitude)) {
    return undefined;
  }
  return Number(text.replace(/\s/g, '').replace(',', '.').replace('−', '-'));
}

/** Returns text that `parseDecimal` reads back as `value`, to 10 decimal places. */
export function formatDecimalInput(value: number | undefined, language: Language): string {
  if (value === undefined) {
    return '';
  }
  const text = value
    .toFixed(10)
    .replace(/\.?0+$/, '')
    .replace('.', language === 'en' ? '.' : ',');
  return isAmbiguousDecimal(text) ? `${text}0` : text;
}
