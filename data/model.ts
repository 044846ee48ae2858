/** The catalogue's entities, as the device stores them and the screens read them. */

export type Role = 'OWNER' | 'ADMIN' | 'WRITE' | 'READ';

export interface Collection {
  id: string;
  name: string;
  description: string;
  /** A name from `COLLECTION_ICONS`. An unknown name is drawn as the default. */
  icon: string;
  /** A name from `COLLECTION_COLORS`. An unknown name is drawn as the default. */
  color: string;
  isPublic: boolean;
  itemCount: number;
  ownerDisplayName: string;
  /** `null` for a non-member who views a public collection. */
  role: Role | null;
}

export interface Container {
  id: string;
  /** `null` at the collection's root. */
  parentId: string | null;
  name: string;
  note: string;
  sortIndex: number;
}

export type FieldType = 'string' | 'number' | 'date';

export type TextCase = 'none' | 'upper' | 'lower' | 'title';

export interface FieldFormat {
  prefix: string;
  suffix: string;
  decimals: number;
  thousandsSep: boolean;
  /** A date-fns pattern. */
  datePattern: string;
  textCase: TextCase;
}

export interface Field {
  id: string;
  label: string;
  type: FieldType;
  mandatory: boolean;
  showInList: boolean;
  searchable: boolean;
  /** The server omits the field and its values for non-members. */
  membersOnly: boolean;
  /** Number fields only: the value has a stepper and syncs as `increment`. */
  isCount: boolean;
  /** Number fields only: the value is summed in totals. */
  showTotal: boolean;
  /** Date fields only: the value marks the item as overdue or due soon. */
  isDueDate: boolean;
  format: FieldFormat;
  order: number;
}

/** Text, a finite number, or a calendar date as `yyyy-MM-dd`. */
export type FieldValue = string | number;

export interface Photo {
  publicId: string;
  width: number;
  height: number;
  order: number;
}

export interface Item {
  id: string;
  /** `null` at the collection's root. */
  containerId: string | null;
  name: string;
  description: string;
  /** Keyed by field ID. An empty value has no key. */
  values: Readonly<Record<string, FieldValue>>;
  tags: readonly string[];
  /** Sorted by `order`, then by `publicId`. */
  photos: readonly Photo[];
}

export type RowsById<Row> = Readonly<Record<string, Row>>;

/** The items whose IDs hash to one index. Caches and storage compare shards by reference. */
export type ItemShard = RowsById<Item>;

/** One collection's live rows. Immutable: a change replaces only the objects that contain it. */
export interface CollectionContent {
  collection: Collection;
  containers: RowsById<Container>;
  fields: RowsById<Field>;
  itemShards: readonly ItemShard[];
}
