import * as v from "valibot";

import { timestampSchema } from "./timestamp";

export const entitlementSchema = v.object({
  pro: v.boolean(),
  productId: v.string(),
  originalTransactionId: v.nullable(v.string()),
  verifiedAt: timestampSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
