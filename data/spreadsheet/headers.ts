/** What a column's header says about its content. Each list is in order of preference. */
import type { FieldType } from '@data/model';
import { foldText } from '@data/text';

export type BuiltInRole = 'name' | 'description' | 'container' | 'tags' | 'id';

export const EXPORT_HEADERS: Record<BuiltInRole, string> = {
  name: 'Name',
  description: 'Description',
  container: 'Container',
  tags: 'Tags',
  id: 'Stowbook ID',
};

/** The word in an exported header such as "Year (text)". */
const TYPE_NAMES: Record<FieldType, string> = {
  string: 'text',
  number: 'number',
  date: 'date',
};

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Headers as `normalizeHeader` returns them. */
export const ROLE_HEADERS: Record<BuiltInRole, readonly string[]> = {
  name: splitWords(`
    title name itemname item objectname productname itemtitle booktitle
    titel titre titulo titolo nom nombre nome naam namn nazwa bezeichnung
    название наименование 名称 名前 product article artikel gegenstand objet
    object game book album coin food thing what`),
  description: splitWords(`
    description itemdescription desc beschreibung descripcion descrizione
    descricao omschrijving описание notes note collectionnotes comment comments
    publiccomment remarks details notizen bemerkung bemerkungen kommentar
    commentaire remarques notas myreview review`),
  container: splitWords(`
    container containerpath location storagelocation invlocation locationpath
    path collectionfolder folder storage storedin where room shelf drawer box
    bin standort lagerort ort emplacement ubicacion posizione locatie`),
  tags: splitWords(`
    tags tag labels keywords bookshelves schlagworte schlagworter stichworte
    motscles etiquettes etiquetas теги`),
  id: ['stowbookid'],
};

/** In the order in which their fields are chosen for item lists. */
const LIST_FIELD_HEADERS = splitWords(`
  author primaryauthor artist maker creator manufacturer brand country issuer
  value price purchaseprice quantity qty count portions myrating rating
  year yearpublished released grade condition useby expirydate`);

const OTHER_FIELD_HEADERS = splitWords(`
  id isbn date cost amount weight size type category genre format publisher
  model color colour status currency denomination style material dimensions
  preis jahr anzahl menge datum wert autor prix annee quantite auteur precio`);

const KNOWN_HEADERS = new Set(
  Object.values(ROLE_HEADERS)
    .flat()
    .concat(LIST_FIELD_HEADERS, OTHER_FIELD_HEADERS),
);

const IDENTIFIER_WORD =
  /\b(?:ids?|isbns?\d*|issn|ean\d*|upc|gtin|asin|sku|barcode|serial|lccn|oclc|dewey|zip|postcode|phone|code|ref|reference|version|catalog(?:ue)?|accession)\b|\b(?:number|no|nr|num)\W*$|\w\s?#|nummer$|(?:object|coll|publisher|image)id$/;
const MEASURE_WORD = /\b(?:date|year|price|value|cost|count)\b/;
const DATE_WORD =
  /\b(?:date|datum|fecha|purchased|bought|acquired|added|expires|expiry|use by|best before)\b/;
const YEAR_WORD = /year|jahr|annee|\bano\b|date|released|published|vintage/;
const PRIVATE_WORD = /private/;
const HOMEBOX_PREFIX = /^HB\.(field\.)?/;

/** Returns `header` in lower case, with a space between its words. */
function separateWords(header: string): string {
  return foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(
    /_/g,
    ' ',
  );
}

/** Removes case, accents, spaces and ASCII punctuation. */
export function normalizeHeader(header: string): string {
  return foldText(header.replace(HOMEBOX_PREFIX, '')).replace(
    /[^a-z\d\u00c0-\uffff]/g,
    '',
  );
}

export function isKnownHeader(header: string): boolean {
  return KNOWN_HEADERS.has(normalizeHeader(header));
}

/** Whether the column holds codes, which stay text even when they are all digits. */
export function isIdentifierHeader(header: string): boolean {
  const words = separateWords(header);
  return IDENTIFIER_WORD.test(words) && !MEASURE_WORD.test(words);
}

export function isDateHeader(header: string): boolean {
  return DATE_WORD.test(separateWords(header));
}

export function isYearHeader(header: string): boolean {
  return YEAR_WORD.test(separateWords(header));
}

export function isPrivateHeader(header: string): boolean {
  return PRIVATE_WORD.test(separateWords(header));
}

export function hasNameWord(header: string): boolean {
  return /\b(?:name|title)\b/.test(separateWords(header));
}

/** Lower is better. `Infinity` for a header that is not usually shown in lists. */
export function getListFieldRank(header: string): number {
  const index = LIST_FIELD_HEADERS.indexOf(normalizeHeader(header));
  return index === -1 ? Infinity : index;
}

/** Turns Homebox's `HB.purchase_price` into "Purchase price". Other headers keep their spelling. */
export function convertHeaderToLabel(header: string): string {
  const [prefix, customFieldMarker] = HOMEBOX_PREFIX.exec(header) ?? [];
  const label = header.slice(prefix?.length).replace(/\s+/g, ' ');
  return prefix && !customFieldMarker
    ? label.charAt(0).toUpperCase() + label.slice(1).replace(/_/g, ' ')
    : label;
}

export function formatTypedHeader(label: string, type: FieldType): string {
  return `${label} (${TYPE_NAMES[type]})`;
}

/** The inverse of `formatTypedHeader`. */
export function parseTypedHeader(
  header: string,
): { label: string; type: FieldType } | null {
  for (const type of ['string', 'number', 'date'] as const) {
    const suffix = formatTypedHeader('', type);
    if (header.endsWith(suffix)) {
      return { label: header.slice(0, -suffix.length), type };
    }
  }
  return null;
}
