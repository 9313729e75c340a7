import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS } from '@/constants/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  /** For a destructive action, it names what goes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

const Panel = styled.View`
  max-height: 80%;
  margin: auto 24px;
  gap: 20px;
  padding: 24px 24px 12px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: Confirmation & { onClose: () => void }): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <ModalLayer role="alertdialog" label={title} onClose={onClose}>
      <Panel>
        <ScrollView bounces={false}>
          <Column $gap={8}>
            <ModalTitle title={title} align="center" />
            <Text variant="small" color="textMuted" align="center">
              {message}
            </Text>
          </Column>
        </ScrollView>
        <Column $gap={4}>
          <Button
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={handleConfirm}
          />
          <Button variant="plain" label={cancelLabel} onPress={onClose} />
        </Column>
      </Panel>
    </ModalLayer>
  );
}
