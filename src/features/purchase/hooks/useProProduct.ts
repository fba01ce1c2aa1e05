import { useEffect, useState } from "react";

import type { Product } from "../../../core/platform/billing";
import { useServices } from "../../../hooks/useServices";

/** Requests Pro's price on mount and after each `reloadProduct`. */
export function useProProduct() {
  const { commands } = useServices();
  const [product, setProduct] = useState<Product | "loading" | "unreachable">(
    "loading",
  );

  useEffect(() => {
    if (product === "loading") {
      void commands.getProProduct().then(setProduct);
    }
  }, [commands, product]);

  return { product, reloadProduct: () => setProduct("loading") };
}
