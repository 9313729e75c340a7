import type { ReactNode } from 'react';
import { TitledCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { joinParts } from '@/lib/text';

interface AnnotationCardProps {
  icon: IconName;
  title: string;
  /** Empty until the user adds it; `prompt` is shown instead. */
  text: string;
  prompt: string;
  onPress: () => void;
}

/** A card with one text of the user's, which opens its editor on a tap. */
export function AnnotationCard({
  icon,
  title,
  text,
  prompt,
  onPress,
}: AnnotationCardProps): ReactNode {
  const verb = text ? 'Edit' : 'Add';
  return (
    <SpringPressable
      aria-label={joinParts([`${verb} ${title.toLowerCase()}`, text], ': ')}
      onPress={onPress}
    >
      <TitledCard
        icon={icon}
        title={title}
        accessory={
          <Text variant="captionStrong" color="accent">
            {verb}
          </Text>
        }
      >
        <Text variant="small" color={text ? 'text' : 'textMuted'}>
          {text || prompt}
        </Text>
      </TitledCard>
    </SpringPressable>
  );
}
