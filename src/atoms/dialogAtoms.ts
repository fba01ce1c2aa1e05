import { atom } from "jotai";

export const openDialogCountAtom = atom(0);
