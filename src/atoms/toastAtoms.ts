import { atom } from "jotai";

const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const toastAtom = atom<Toast | null>(null);

/** Shows a toast for 5 s on whichever screen has the focus, replacing the current one. */
export const showToastAtom = atom(null, (get, set, toast: Toast) => {
  set(toastAtom, toast);
  setTimeout(() => {
    if (get(toastAtom) === toast) {
      set(toastAtom, null);
    }
  }, TOAST_DURATION_MS);
});
