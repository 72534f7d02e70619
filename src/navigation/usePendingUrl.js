import { useEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";

/** Returns the latest app link that arrived before the navigator was mounted, or null. */
export function usePendingUrl(isNavigatorMounted) {
  const { links } = useServices();
  const [pendingUrl, setPendingUrl] = useState(null);

  useEffect(() => {
    if (!isNavigatorMounted) return links.subscribe(setPendingUrl);
  }, [isNavigatorMounted, links]);

  return pendingUrl;
}
