import { atom } from "jotai";
import { AccessibilityInfo } from "react-native";

const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const toastAtom = atom<Toast | null>(null);

/** Announces a toast and shows it for 5 s on whichever screen has the focus, replacing the current one. */
export const showToastAtom = atom(null, (get, set, toast: Toast) => {
  set(toastAtom, toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
  setTimeout(() => {
    if (get(toastAtom) === toast) {
      set(toastAtom, null);
    }
  }, TOAST_DURATION_MS);
});
