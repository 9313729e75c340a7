import type { ReactNode } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { AnnotationCard } from './AnnotationCard';

export function NoteCard({ workoutId, note }: { workoutId: string; note: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <AnnotationCard
      icon="edit-3"
      title="Note"
      text={note}
      prompt="How did it go?"
      onPress={() => navigation.navigate('NoteEditor', { workoutId, note })}
    />
  );
}
