import { atom } from "jotai";

import { deliveryChecksAtom } from "../../atoms/systemAtoms";

const STATUS_ORDER = ["problem", "unknown", "ok"] as const;

export const sortedChecksAtom = atom((get) =>
  STATUS_ORDER.flatMap((status) =>
    get(deliveryChecksAtom).filter((check) => check.status === status),
  ),
);

export const problemCountAtom = atom(
  (get) =>
    get(deliveryChecksAtom).filter(({ status }) => status === "problem").length,
);
