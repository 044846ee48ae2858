/** Rows as the server creates them when a `create` edit omits a property. */
import { DEFAULT_COLOR, DEFAULT_ICON } from '@data/appearance';
import type {
  Collection,
  Container,
  Field,
  FieldFormat,
  Item,
} from '@data/model';

export const DEFAULT_FORMAT: FieldFormat = {
  prefix: '',
  suffix: '',
  decimals: 0,
  thousandsSep: true,
  datePattern: 'dd MMM yyyy',
  textCase: 'none',
};

export function createBlankCollection(id: string): Collection {
  return {
    id,
    name: '',
    description: '',
    icon: DEFAULT_ICON,
    color: DEFAULT_COLOR,
    isPublic: false,
    itemCount: 0,
    ownerDisplayName: '',
    role: 'OWNER',
  };
}

export function createBlankContainer(id: string): Container {
  return { id, parentId: null, name: '', note: '', sortIndex: 0 };
}

export function createBlankField(id: string): Field {
  return {
    id,
    label: '',
    type: 'string',
    mandatory: false,
    showInList: false,
    searchable: true,
    membersOnly: false,
    isCount: false,
    showTotal: false,
    isDueDate: false,
    format: DEFAULT_FORMAT,
    order: 0,
  };
}

export function createBlankItem(id: string): Item {
  return {
    id,
    containerId: null,
    name: '',
    description: '',
    values: {},
    tags: [],
    photos: [],
  };
}
