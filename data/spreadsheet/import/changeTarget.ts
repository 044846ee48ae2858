import type { ColumnMapping, ColumnTarget, TableColumn } from './types';

/** Equal for two targets exactly when they are the same choice. */
export function getTargetKey(target: ColumnTarget): string {
  switch (target.kind) {
    case 'existingField':
      return `existingField:${target.fieldId}`;
    case 'newField':
      return `newField:${target.type}`;
    default:
      return target.kind;
  }
}

/** Several columns can form the description, the path or the tags. These targets take one. */
function isExclusive({ kind }: ColumnTarget): boolean {
  return kind === 'name' || kind === 'id' || kind === 'existingField';
}

/**
 * Returns `mappings` with `column` mapped to `target`. A column that loses an
 * exclusive target becomes a new field if `canCreateFields`, and is skipped otherwise.
 */
export function changeTarget(
  mappings: readonly ColumnMapping[],
  column: TableColumn,
  target: ColumnTarget,
  canCreateFields: boolean,
): ColumnMapping[] {
  return mappings.map(mapping => {
    if (mapping.column === column) {
      return { column, target };
    }
    if (
      !isExclusive(target) ||
      getTargetKey(mapping.target) !== getTargetKey(target)
    ) {
      return mapping;
    }
    return {
      column: mapping.column,
      target: canCreateFields
        ? { kind: 'newField', type: mapping.column.type }
        : { kind: 'skip' },
    };
  });
}

export function answerQuestion(
  mappings: readonly ColumnMapping[],
  column: TableColumn,
  notationId: string,
): ColumnMapping[] {
  return mappings.map(mapping =>
    mapping.column === column ? { ...mapping, notationId } : mapping,
  );
}
