import { formatNumber, type Locale } from '../format/numbers';
import { SHORT_LENGTH_UNITS } from '../format/quantities';
import { METRES_PER_UNIT } from '../pace';

/** Returns the largest of 1, 2, 5, 10, 20, … that does not exceed `value`, and at least 1. */
export function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

/** Chooses the longest round length up to `maxLengthM`. */
export function createScaleBar(
  maxLengthM: number,
  locale: Locale,
): { lengthM: number; label: string } {
  const longUnit = { unit: locale.units, lengthM: METRES_PER_UNIT[locale.units] };
  const { unit, lengthM } =
    maxLengthM >= longUnit.lengthM ? longUnit : SHORT_LENGTH_UNITS[locale.units];
  const unitCount = roundDownToStep(maxLengthM / lengthM);
  return { lengthM: unitCount * lengthM, label: `${formatNumber(unitCount, locale)} ${unit}` };
}
