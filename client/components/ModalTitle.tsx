import { type ReactNode, useEffect, useRef } from 'react';
import { useDependencies } from '@/contexts/DependenciesContext';
import { Text, type TextInstance } from './Text';

/** The heading of a sheet or a dialog. A screen reader moves to it when it appears or changes. */
export function ModalTitle({ title, align }: { title: string; align?: 'center' }): ReactNode {
  const { moveAccessibilityFocus } = useDependencies();
  const textRef = useRef<TextInstance>(null);
  useEffect(() => {
    if (textRef.current) moveAccessibilityFocus?.(textRef.current);
  }, [moveAccessibilityFocus, title]);
  return (
    <Text ref={textRef} accessible role="heading" variant="heading" align={align}>
      {title}
    </Text>
  );
}
