import { createStore } from 'zustand';

export const toastStore = createStore(() => ({ toast: null, isEnabled: false }));

export const hideToast = () => toastStore.setState({ toast: null });

/** Shows and announces a message. `type` is 'success', 'info' or 'error'. */
export function showToast({ type = 'success', ...content }) {
  if (toastStore.getState().isEnabled) toastStore.setState({ toast: { type, ...content } });
}
