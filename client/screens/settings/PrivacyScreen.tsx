import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Highlight, TitledCard } from '@/components/Card';
import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/types/navigation';

const TOPICS = [
  {
    icon: 'heart',
    title: 'Health data',
    text: 'Laurel reads your workouts with their routes, heart rate, distance and energy. It never writes to your health store.',
  },
  {
    icon: 'map-pin',
    title: 'Location',
    text: 'Location is optional, and used only for venue check-ins. For 30 days your diary keeps when you arrived at or left your own venues, and your position on arrival. A backup holds them too.',
  },
  {
    icon: 'map',
    title: 'Maps',
    text: 'Map backgrounds come from Apple on iPhone and Google on Android, who see which area is shown but not your route. Google also receives your IP address, device details and an identifier.',
  },
  {
    icon: 'archive',
    title: 'Backups',
    text: 'Your diary is kept out of iCloud and Google backups. Laurel’s own backup, in the Library, is how it moves to a new phone. That file isn’t encrypted, so keep it somewhere you trust.',
  },
  {
    icon: 'share',
    title: 'Sharing',
    text: 'A route, photo or recap page leaves the phone only when you share it. An exported route includes its heart rate and your note.',
  },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <Highlight>
        <TitledCard icon="lock" title="Your diary stays on this phone">
          <Text variant="small" color="textMuted">
            There is no account, server, advertising or analytics. Laurel collects nothing about
            you.
          </Text>
        </TitledCard>
      </Highlight>
      {TOPICS.map(({ icon, title, text }) => (
        <TitledCard key={title} icon={icon} title={title}>
          <Text variant="small" color="textMuted">
            {text}
          </Text>
        </TitledCard>
      ))}
      <Button
        variant="outline"
        icon="archive"
        label="Back up your diary"
        onPress={() => navigation.navigate('Backup')}
      />
    </Screen>
  );
}
