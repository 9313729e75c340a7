import type { ReactNode } from 'react';
import { Card, SectionTitle } from '@/components/Card';
import { Field } from '@/components/forms/Field';
import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { AccessCard } from './AccessCard';
import { DataCard } from './DataCard';
import { TrainingCard } from './TrainingCard';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

export function SettingsScreen(): ReactNode {
  const theme = useSetting('theme');
  const units = useSetting('units');
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <Card>
        <Field label="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
        </Field>
        <Field label="Units">
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={(value) => updateSettings({ units: value })}
          />
        </Field>
      </Card>
      <SectionTitle>Training</SectionTitle>
      <TrainingCard />
      <SectionTitle>Access</SectionTitle>
      <AccessCard />
      <SectionTitle>Your data</SectionTitle>
      <DataCard />
    </Screen>
  );
}
