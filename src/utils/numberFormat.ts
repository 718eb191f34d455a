import type { Coordinate } from '../services/mapView';
import type { Language } from './language';

export interface NumberFormatter {
  /** `4,827`, `54.5`. */
  formatNumber: (value: number, maxFractionDigits?: number) => string;
  /** `0.0097`: for values whose magnitude varies. */
  formatSignificant: (value: number, significantDigits?: number) => string;
  /** `2.51 × 10⁻⁵`. */
  formatScientific: (value: number, significantDigits?: number) => string;
  /** `54.5 m`, with a no-break space. */
  formatQuantity: (value: number, unit: string, maxFractionDigits?: number) => string;
  /** `850 m`, `1.2 km`. */
  formatDistance: (distanceM: number) => string;
  /** `45.6769° · −4.9246°`. */
  formatCoordinate: (coordinate: Coordinate, maxFractionDigits?: number) => string;
  /** `95%` for a `ratio` of 0.95. */
  formatPercent: (ratio: number, maxFractionDigits?: number) => string;
  /** `€29.00` for an `amount` of 29 and the ISO 4217 `currency` EUR. */
  formatPrice: (amount: number, currency: string) => string;
  /** `320 kB`, `2.4 MB`. */
  formatFileSize: (byteCount: number) => string;
}

const LOCALES: Record<Language, string> = { fr: 'fr-FR', en: 'en-GB', es: 'es-ES', pt: 'pt-PT' };
const BYTE_SYMBOLS: Record<Language, string> = { fr: 'o', en: 'B', es: 'B', pt: 'B' };
const NO_BREAK_SPACE = '\u00A0';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function formatSuperscript(integer: number): string {
  return String(integer)
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

export function createNumberFormatter(language: Language): NumberFormatter {
  // Constructing an Intl.NumberFormat is a native call on Hermes, too slow to repeat per list row.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const numberFormat =
      numberFormats.get(cacheKey) ?? new Intl.NumberFormat(LOCALES[language], options);
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat.format(value).replace('-', '−');
  }

  function formatNumber(value: number, maxFractionDigits = 2): string {
    return formatWithOptions(value, { maximumFractionDigits: maxFractionDigits });
  }

  function formatSignificant(value: number, significantDigits = 2): string {
    return formatWithOptions(value, { maximumSignificantDigits: significantDigits });
  }

  function formatScientific(value: number, significantDigits = 3): string {
    const [mantissa, exponent] = value.toExponential(significantDigits - 1).split('e');
    const mantissaText = formatSignificant(Number(mantissa), significantDigits);
    if (Number(exponent) === 0) {
      return mantissaText;
    }
    return [mantissaText, '×', `10${formatSuperscript(Number(exponent))}`].join(NO_BREAK_SPACE);
  }

  function formatQuantity(value: number, unit: string, maxFractionDigits?: number): string {
    return formatNumber(value, maxFractionDigits) + NO_BREAK_SPACE + unit;
  }

  function formatDistance(distanceM: number): string {
    return Math.round(distanceM) < 1000
      ? formatQuantity(distanceM, 'm', 0)
      : formatQuantity(distanceM / 1000, 'km', 1);
  }

  function formatCoordinate({ lat, lng }: Coordinate, maxFractionDigits = 5): string {
    return [lat, lng].map((degrees) => `${formatNumber(degrees, maxFractionDigits)}°`).join(' · ');
  }

  function formatPercent(ratio: number, maxFractionDigits = 0): string {
    return formatWithOptions(ratio, { style: 'percent', maximumFractionDigits: maxFractionDigits });
  }

  function formatPrice(amount: number, currency: string): string {
    return formatWithOptions(amount, { style: 'currency', currency });
  }

  function formatFileSize(byteCount: number): string {
    const kilobyteCount = Math.ceil(byteCount / 1000);
    return kilobyteCount < 1000
      ? formatQuantity(kilobyteCount, `k${BYTE_SYMBOLS[language]}`)
      : formatQuantity(kilobyteCount / 1000, `M${BYTE_SYMBOLS[language]}`, 1);
  }

  return {
    formatNumber,
    formatSignificant,
    formatScientific,
    formatQuantity,
    formatDistance,
    formatCoordinate,
    formatPercent,
    formatPrice,
    formatFileSize,
  };
}
