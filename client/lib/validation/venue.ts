import { z } from 'zod/v3';
import { MAX_VENUE_NAME_LENGTH, VENUE_RADIUS_RANGE_M } from '@/constants/limits';
import type { Coordinate } from '@/types/recording';
import type { Region } from '@/types/settings';
import { formatForInput } from '../format/numbers';
import {
  createDecimalSchema,
  createIntegerSchema,
  createNameField,
  createNumberField,
} from './fields';

export const coordinateFormSchema = z.object({
  lat: createNumberField(
    createDecimalSchema({ min: -90, max: 90 }, 'Enter a latitude from −90 to 90.'),
  ),
  lon: createNumberField(
    createDecimalSchema({ min: -180, max: 180 }, 'Enter a longitude from −180 to 180.'),
  ),
});

export const venueFormSchema = coordinateFormSchema.extend({
  name: createNameField(MAX_VENUE_NAME_LENGTH),
  radiusM: createNumberField(createIntegerSchema(VENUE_RADIUS_RANGE_M, 'a radius')),
});

export type VenueFormValues = z.input<typeof venueFormSchema>;

/** Five decimals resolve about a metre. */
export function toCoordinateFormValues(
  position: Coordinate | undefined,
  region: Region,
): z.input<typeof coordinateFormSchema> {
  if (!position) return { lat: '', lon: '' };
  return {
    lat: formatForInput(position.lat, region, 5),
    lon: formatForInput(position.lon, region, 5),
  };
}
