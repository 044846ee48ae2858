import { buildLink, type LinkTarget, parseLink } from '@data/links';

const collectionId = '0b0e7a52-6f0c-4d0e-9d55-3f1f6c1d2a01';
const rowId = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

const targets: LinkTarget[] = [
  { type: 'collection', collectionId },
  { type: 'container', collectionId, containerId: rowId },
  { type: 'item', collectionId, itemId: rowId },
];

test.each(targets)('a $type link parses back to its target', target => {
  expect(parseLink(buildLink(target))).toEqual(target);
});

test('an upper-case link with a trailing newline is accepted', () => {
  const url = `STOWBOOK://COLLECTIONS/${collectionId.toUpperCase()}\n`;

  expect(parseLink(url)).toEqual({ type: 'collection', collectionId });
});

test.each([
  '',
  '9780140449136',
  `https://example.com/collections/${collectionId}`,
  'stowbook://collections/not-a-uuid',
  `stowbook://collections/${collectionId}/members/${rowId}`,
  `stowbook://collections/${collectionId}/items/`,
])('%j is not a link', url => {
  expect(parseLink(url)).toBeNull();
});
