import type { PropsWithChildren, ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { IconButton } from './Button';
import { Fill, Row } from './Layout';

interface PageStepperProps {
  /** Completes the buttons' labels: "Previous month". */
  unitName: string;
  fill?: ColorName;
  /** An absent handler disables its button. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function PageStepper({
  unitName,
  fill,
  onPrevious,
  onNext,
  children,
}: PropsWithChildren<PageStepperProps>): ReactNode {
  return (
    <Row $gap={8}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${unitName}`}
        fill={fill}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Fill $align="center">{children}</Fill>
      <IconButton
        icon="chevron-right"
        label={`Next ${unitName}`}
        fill={fill}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </Row>
  );
}
