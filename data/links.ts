/** The `stowbook://` links that labels carry. A link identifies a row and grants no access. */

export type LinkTarget =
  | { type: 'collection'; collectionId: string }
  | { type: 'container'; collectionId: string; containerId: string }
  | { type: 'item'; collectionId: string; itemId: string };

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

const LINK_PATTERN = new RegExp(
  `^stowbook://collections/(${UUID})(?:/containers/(${UUID})|/items/(${UUID}))?/?$`,
);

export function buildLink(target: LinkTarget): string {
  const collectionLink = `stowbook://collections/${target.collectionId}`;
  switch (target.type) {
    case 'collection':
      return collectionLink;
    case 'container':
      return `${collectionLink}/containers/${target.containerId}`;
    case 'item':
      return `${collectionLink}/items/${target.itemId}`;
  }
}

/** Returns `null` when `url` is not a Stowbook link. Case and surrounding whitespace are ignored. */
export function parseLink(url: string): LinkTarget | null {
  const [, collectionId, containerId, itemId] =
    LINK_PATTERN.exec(url.trim().toLowerCase()) ?? [];
  if (!collectionId) {
    return null;
  }
  if (containerId) {
    return { type: 'container', collectionId, containerId };
  }
  if (itemId) {
    return { type: 'item', collectionId, itemId };
  }
  return { type: 'collection', collectionId };
}
