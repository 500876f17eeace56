import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

/** Shows a passing message. `action` is an optional `{ label, onPress }`, such as Undo. */
export const showToast = (message, action) => useToast.setState({ toast: { message, action } });

export const hideToast = () => useToast.setState({ toast: null });
