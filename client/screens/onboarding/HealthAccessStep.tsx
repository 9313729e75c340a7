import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { WrappingRow } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useDiary } from '@/contexts/DiaryContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRequestHealthAccess } from '@/hooks/useHealthImport';
import { OnboardingStep } from './OnboardingStep';

export function HealthAccessStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const { displayName } = useDiary().adapters.healthStore;
  const navigation = useAppNavigation();
  const accessRequest = useRequestHealthAccess();

  const footer = (
    <>
      <Button
        label="Allow health access"
        isBusy={accessRequest.isPending}
        onPress={() => accessRequest.mutate(undefined, { onSuccess: onContinue })}
      />
      <WrappingRow $justify="center">
        <Button isSmall variant="plain" label="Not now" onPress={onContinue} />
        <Button
          isSmall
          variant="plain"
          label="Restore a backup"
          onPress={() => navigation.navigate('Backup')}
        />
      </WrappingRow>
    </>
  );
  return (
    <OnboardingStep
      stepIndex={0}
      title={'Every workout,\nin one diary'}
      message={`Laurel reads your training from ${displayName}. Your diary stays on this phone.`}
      footer={footer}
    >
      <ListCard>
        <ListRow icon="activity" title="Workouts" subtitle="To build your timeline and streak" />
        <ListRow icon="map" title="Routes" subtitle="To draw and export where you went" />
        <ListRow icon="heart" title="Heart rate" subtitle="To show your zones and effort" />
      </ListCard>
    </OnboardingStep>
  );
}
