import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastProps } from '@/components/Toast';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export type ShowToast = (message: string, kind?: ToastProps['kind']) => void;

const TOAST_KINDS = {
  success: { durationMs: 3000, feedback: NotificationFeedbackType.Success },
  error: { durationMs: 7000, feedback: NotificationFeedbackType.Error },
};

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
    void notificationAsync(TOAST_KINDS[kind].feedback);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
