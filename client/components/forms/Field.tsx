import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { IconLabel } from '../IconLabel';
import { Column } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View accessible role="alert">
      <IconLabel icon="alert-circle" label={message} color="danger" />
    </View>
  );
}

/** A control under its label, with its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column $gap={8}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
