import { atom } from "jotai";

/** Whether a purchase of Pro awaits payment or approval. Only Google Play still lists it at the next refresh. */
export const isPurchasePendingAtom = atom(false);
