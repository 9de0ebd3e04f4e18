import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { Card } from './Card';
import { ListRow } from './ListRow';
import { hideToast, toastStore } from '../hooks/toasts';
import { useAnnouncement } from '../hooks/useAnnouncement';

const TOAST_TYPES = {
  success: { icon: Check, tone: 'brand', durationMs: 3000 },
  info: { icon: Bell, tone: 'info', durationMs: 6000 },
  error: { icon: CircleAlert, tone: 'danger', durationMs: 6000 },
};

const ToastContext = createContext(null);

/** Provides the current toast to each `ToastOutlet` below. While `isSuspended`, toasts are dropped. */
export function ToastHost({ isSuspended, children }) {
  const toast = useStore(toastStore, (state) => state.toast);
  useAnnouncement(toast?.title);

  useEffect(() => {
    toastStore.setState({ isEnabled: !isSuspended });
    return () => toastStore.setState({ toast: null, isEnabled: false });
  }, [isSuspended]);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(hideToast, TOAST_TYPES[toast.type].durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return <ToastContext value={toast}>{children}</ToastContext>;
}

export function useHasToast() {
  return useContext(ToastContext) !== null;
}

/** Renders the current toast in the layout's flow, so that it overlaps no control. */
export function ToastOutlet() {
  const toast = useContext(ToastContext);
  if (!toast) return null;

  function handlePress() {
    hideToast();
    toast.onPress();
  }

  return (
    <Card
      role="alert"
      marginHorizontal="$screen"
      marginVertical="$sm"
      paddingVertical={0}
      borderColor="$inputBorder"
    >
      <ListRow
        icon={TOAST_TYPES[toast.type].icon}
        tone={TOAST_TYPES[toast.type].tone}
        title={toast.title}
        titleProps={{ fontSize: 15, lineHeight: 20 }}
        subtitle={toast.message}
        onPress={toast.onPress && handlePress}
      />
    </Card>
  );
}
