import type { ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { DEFAULT_VENUE_RADIUS_M } from '@/constants/limits';
import { insertVenue, updateVenue } from '@/db/venueRepository';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLocale } from '@/hooks/useSettings';
import { useVenueTransaction } from '@/hooks/useVenues';
import { toCoordinateFormValues, venueFormSchema } from '@/lib/validation/venue';
import { setWorkoutVenue } from '@/services/checkIns/manualCheckIns';
import type { Coordinate } from '@/types/recording';
import type { Venue, VenueInput } from '@/types/venue';
import { LocationFields } from './LocationFields';

interface VenueFormProps {
  title: string;
  /** Absent for a new venue. */
  venue?: Venue;
  otherVenues: Venue[];
  /** The workout that a new venue is created for. */
  workoutId?: string;
  initialPosition?: Coordinate;
}

export function VenueForm({
  title,
  venue,
  otherVenues,
  workoutId,
  initialPosition,
}: VenueFormProps): ReactNode {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const form = useSchemaForm(venueFormSchema, {
    defaultValues: {
      name: venue?.name ?? '',
      radiusM: String(venue?.radiusM ?? DEFAULT_VENUE_RADIUS_M),
      ...toCoordinateFormValues(venue ?? initialPosition, locale),
    },
  });
  const { isDirty } = useFormState({ control: form.control });

  const venueSave = useVenueTransaction(async (orm, input: VenueInput) => {
    if (venue) await updateVenue(orm, venue.id, input);
    const venueId = venue?.id ?? (await insertVenue(orm, input));
    if (workoutId) await setWorkoutVenue(orm, workoutId, venueId);
    return venueId;
  });

  function leaveEditor(): void {
    if (!venue && !workoutId && venueSave.data)
      navigation.replace('Venue', { venueId: venueSave.data });
    else navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        isDirty={isDirty}
        saveStatus={venueSave.status}
        onSave={form.handleSubmit((input) => venueSave.mutate(input))}
        onSaved={leaveEditor}
      >
        <TextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="Your gym, track or pool"
          autoCapitalize="words"
        />
        <LocationFields otherVenues={otherVenues} />
      </FormScreen>
    </FormProvider>
  );
}
