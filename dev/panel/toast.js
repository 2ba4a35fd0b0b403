import debounce from 'lodash/debounce.js';
import { createStore } from 'zustand/vanilla';

const TOAST_DURATION_MS = 8000;

export const toastStore = createStore(() => ({ toast: null }));

const scheduleDismissal = debounce(() => toastStore.setState({ toast: null }), TOAST_DURATION_MS);

export function showToast({ title, body }) {
  toastStore.setState({ toast: { title, body } });
  scheduleDismissal();
}
