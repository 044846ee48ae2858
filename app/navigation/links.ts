import { useCallback, useEffect, useState } from 'react';

import type { Destination } from '@app/navigation/types';
import { useServices } from '@app/services';
import { type LinkTarget, parseLink } from '@data/links';

export interface PendingLink {
  destination: Destination | undefined;
  clear: () => void;
}

/** Returns the screen that shows `target`. That screen checks the user's access. */
export function getLinkDestination(target: LinkTarget): Destination {
  const { collectionId } = target;
  if (target.type === 'item') {
    const params = { collectionId, itemId: target.itemId };
    return { name: 'ItemDetail', params };
  }
  const containerId = target.type === 'container' ? target.containerId : null;
  return { name: 'Container', params: { collectionId, containerId } };
}

/** Holds the latest `stowbook://` link until it is cleared, so that it survives sign-in. */
export function usePendingLink(): PendingLink {
  const { links } = useServices();
  const [destination, setDestination] = useState<Destination>();

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const target = parseLink(url ?? '');
      if (target) {
        setDestination(getLinkDestination(target));
      }
    }
    void links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links]);

  const clear = useCallback(() => setDestination(undefined), []);
  return { destination, clear };
}
