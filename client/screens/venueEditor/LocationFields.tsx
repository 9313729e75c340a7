import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Field, FieldError } from '@/components/forms/Field';
import { FormInput } from '@/components/forms/TextField';
import { Fill, Row } from '@/components/Layout';
import { VENUE_RADIUS_RANGE_M } from '@/constants/limits';
import { SIZE } from '@/constants/theme';
import { useLocale } from '@/hooks/useSettings';
import { clampValue } from '@/lib/collections';
import { parseDecimal } from '@/lib/format/numbers';
import {
  coordinateFormSchema,
  toCoordinateFormValues,
  type VenueFormValues,
} from '@/lib/validation/venue';
import type { Coordinate } from '@/types/recording';
import type { Venue } from '@/types/venue';
import { PinMap } from './PinMap';
import { PositionShortcuts } from './PositionShortcuts';

// The numeric keypad on iOS has no minus sign.
const COORDINATE_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const);
const COORDINATE_FIELDS = [
  { name: 'lat', label: 'Latitude' },
  { name: 'lon', label: 'Longitude' },
] as const;
const SLIDER_STYLE = { flex: 1.6, height: SIZE.touchTarget };

export function LocationFields({ otherVenues }: { otherVenues: Venue[] }): ReactNode {
  const { control, setValue } = useFormContext<VenueFormValues>();
  const { errors } = useFormState({ control });
  const [lat, lon, radiusText] = useWatch({ control, name: ['lat', 'lon', 'radiusM'] });
  const { colors } = useTheme();
  const locale = useLocale();

  const { min, max } = VENUE_RADIUS_RANGE_M;
  const radiusM = clampValue(parseDecimal(radiusText) || min, min, max);
  const isPinMissing = errors.lat !== undefined && lat === '' && lon === '';
  const changeField = (name: keyof VenueFormValues, text: string): void =>
    setValue(name, text, { shouldDirty: true, shouldValidate: true });

  function movePin(position: Coordinate): void {
    const texts = toCoordinateFormValues(position, locale);
    changeField('lat', texts.lat);
    changeField('lon', texts.lon);
  }

  return (
    <>
      <Field label="Location">
        <PinMap
          pin={coordinateFormSchema.safeParse({ lat, lon }).data}
          radiusM={radiusM}
          otherVenues={otherVenues}
          onPress={movePin}
        />
        {isPinMissing && (
          <FieldError message="Tap the map to drop a pin, or type its coordinates." />
        )}
        <PositionShortcuts onChange={movePin} />
      </Field>
      <Field label="Radius" errorMessage={errors.radiusM?.message}>
        <Row $gap={12}>
          <Slider
            accessibilityLabel="Radius slider"
            aria-valuenow={radiusM}
            minimumValue={min}
            maximumValue={max}
            step={10}
            value={radiusM}
            onValueChange={(value) => changeField('radiusM', String(Math.round(value)))}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.accent}
            style={SLIDER_STYLE}
          />
          <Fill>
            <FormInput
              aria-label="Radius"
              control={control}
              name="radiusM"
              unit="m"
              inputMode="numeric"
            />
          </Fill>
        </Row>
      </Field>
      <Field
        label="Coordinates"
        errorMessage={isPinMissing ? undefined : (errors.lat ?? errors.lon)?.message}
      >
        <Row $gap={8}>
          {COORDINATE_FIELDS.map(({ name, label }) => (
            <Fill key={name}>
              <FormInput
                aria-label={label}
                placeholder={label}
                control={control}
                name={name}
                keyboardType={COORDINATE_KEYBOARD}
                hasError={!isPinMissing && errors[name] !== undefined}
              />
            </Fill>
          ))}
        </Row>
      </Field>
    </>
  );
}
