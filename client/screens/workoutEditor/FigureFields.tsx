// These fields read the surrounding FormProvider, because two different forms share them.
import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/forms/Field';
import { FormInput, TextField } from '@/components/forms/TextField';
import { ActivityIcon } from '@/components/Icon';
import { Fill, Row } from '@/components/Layout';
import { ChoiceSheet } from '@/components/MenuSheet';
import { ACTIVITIES } from '@/constants/activities';
import { useLocale } from '@/hooks/useSettings';
import { getDistanceUnit } from '@/lib/format/quantities';
import { convertDistanceText, type FigureFormValues } from '@/lib/validation/workout';
import { ACTIVITY_TYPES, type ActivityType } from '@/types/activity';

const ACTIVITY_OPTIONS = ACTIVITY_TYPES.map((value) => ({
  value,
  label: ACTIVITIES[value].label,
  leading: <ActivityIcon activityType={value} size={24} />,
}));

const DURATION_PARTS = [
  { name: 'hours', label: 'Hours', unit: 'h', flexGrow: 1 },
  { name: 'minutes', label: 'Minutes', unit: 'min', flexGrow: 1.25 },
  { name: 'seconds', label: 'Seconds', unit: 's', flexGrow: 1 },
] as const;

export function ActivityField(): ReactNode {
  const { control, getValues, setValue } = useFormContext<FigureFormValues>();
  const activityType = useWatch({ control, name: 'activityType' });
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = ACTIVITIES[activityType];

  function changeActivity(nextType: ActivityType): void {
    setValue('distance', convertDistanceText(getValues(), nextType, locale));
    setValue('activityType', nextType, { shouldDirty: true });
  }

  return (
    <Field label="Activity">
      <Row>
        <Chip
          kind="menu"
          label={label}
          accessibilityLabel={`Activity: ${label}`}
          leading={<ActivityIcon activityType={activityType} />}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {isOpen && (
        <ChoiceSheet
          title="Activity"
          options={ACTIVITY_OPTIONS}
          value={activityType}
          onChange={changeActivity}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function DurationField(): ReactNode {
  const { control } = useFormContext<FigureFormValues>();
  const { errors } = useFormState({ control });
  return (
    <Field
      label="Duration"
      errorMessage={(errors.hours ?? errors.minutes ?? errors.seconds)?.message}
    >
      <Row $gap={8}>
        {DURATION_PARTS.map(({ name, label, unit, flexGrow }) => (
          <Fill key={name} style={{ flexGrow }}>
            <FormInput
              aria-label={label}
              control={control}
              name={name}
              dependentName="minutes"
              unit={unit}
              placeholder="0"
              inputMode="numeric"
            />
          </Fill>
        ))}
      </Row>
    </Field>
  );
}

export function DistanceField(): ReactNode {
  const { control } = useFormContext<FigureFormValues>();
  const activityType = useWatch({ control, name: 'activityType' });
  const { unit } = getDistanceUnit(activityType, useLocale());
  return (
    <TextField
      control={control}
      name="distance"
      label="Distance"
      unit={unit}
      placeholder="Optional"
      inputMode="decimal"
    />
  );
}
