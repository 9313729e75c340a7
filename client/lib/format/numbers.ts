import type { Region, Units } from '@/types/settings';

/** Everything that decides how a value is written. */
export interface Locale extends Region {
  units: Units;
}

export function formatNumber(value: number, region: Region, fractionDigits = 0): string {
  const rounded = Number(value.toFixed(fractionDigits));
  const [integerPart = '', fractionPart] = rounded.toFixed(fractionDigits).split('.');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, region.groupingSeparator);
  return fractionPart ? `${grouped}${region.decimalSeparator}${fractionPart}` : grouped;
}

/** Formats without grouping or trailing zeros, so that `parseDecimal` reads it back. */
export function formatForInput(value: number, region: Region, maxFractionDigits: number): string {
  return String(Number(value.toFixed(maxFractionDigits))).replace('.', region.decimalSeparator);
}

/** Accepts a comma or a point as the decimal mark. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  const normalized = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

export function pluralizeNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count: number, noun: string, region: Region): string {
  return `${formatNumber(count, region)} ${pluralizeNoun(count, noun)}`;
}

export function formatMediaCount(count: number, region: Region): string {
  return count === 1 ? '1 photo or video' : `${formatNumber(count, region)} photos and videos`;
}
