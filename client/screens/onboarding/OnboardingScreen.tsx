import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import {
  HeartRateFields,
  StreakTargetField,
  useTrainingForm,
} from '@/components/forms/TrainingFields';
import { Notice } from '@/components/Notice';
import { useBackButton } from '@/hooks/useBackButton';
import { useUpdateSettings } from '@/hooks/useSettings';
import { HealthAccessStep } from './HealthAccessStep';
import { OnboardingStep } from './OnboardingStep';

export function OnboardingScreen(): ReactNode {
  const { control, handleSubmit, trigger } = useTrainingForm();
  const settingsUpdate = useUpdateSettings();
  const [stepIndex, setStepIndex] = useState(0);

  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackButton(showPreviousStep, useIsFocused() && stepIndex > 0);

  async function submitHeartRate(): Promise<void> {
    if (await trigger(['birthYear', 'maxHrOverride'], { shouldFocus: true })) showNextStep();
  }
  const finishOnboarding = handleSubmit((training) =>
    settingsUpdate.mutate({ ...training, isOnboardingComplete: true }),
  );

  if (stepIndex === 0) return <HealthAccessStep onContinue={showNextStep} />;
  if (stepIndex === 1) {
    return (
      <OnboardingStep
        stepIndex={stepIndex}
        icon="heart"
        title="Your zones"
        message="Fill in either one, or skip both and Laurel estimates from your workouts."
        onBack={showPreviousStep}
        footer={<Button label="Continue" onPress={() => void submitHeartRate()} />}
      >
        <HeartRateFields control={control} />
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      stepIndex={stepIndex}
      icon="zap"
      title="Your streak"
      message="Pick a target that you can keep in a busy week. You can change it later."
      onBack={showPreviousStep}
      footer={
        <Button
          label="Open my diary"
          isBusy={settingsUpdate.isPending}
          onPress={() => void finishOnboarding()}
        />
      }
    >
      <StreakTargetField control={control} />
      <Notice
        icon="lock"
        title="Only on this phone"
        message="Your diary stays out of cloud backups. To move it to a new phone, use Back up and restore in the Library."
      />
    </OnboardingStep>
  );
}
