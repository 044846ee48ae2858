import { memo, type ReactNode, useState } from 'react';

import { Card, IconTile, OptionRow, Row, Sheet, Text } from '@app/components';
import type { CollectionContent } from '@data/model';
import {
  changeTarget,
  getTargetKey,
} from '@data/spreadsheet/import/changeTarget';
import type { ImportPlan } from '@data/spreadsheet/import/planImport';
import { canCreateFields } from '@data/spreadsheet/import/proposeMapping';
import type {
  ColumnMapping,
  ColumnTarget,
  Table,
} from '@data/spreadsheet/import/types';

import { listTargetGroups } from '../columnTargets';
import type { ImportPlanner } from '../hooks/useImportPlan';
import { describeCells } from '../importSummary';

const SAMPLE_LENGTH = 80;

interface ColumnsCardProps {
  table: Table;
  mappings: ColumnMapping[];
  plan: ImportPlan;
  content: CollectionContent;
  onChange: ImportPlanner['setMappings'];
}

function describeColumn({ column }: ColumnMapping): string {
  return describeCells(column.distinctCells, SAMPLE_LENGTH) || 'Empty';
}

/** Lists the file's columns. Each opens a sheet that changes what it becomes. */
export const ColumnsCard = memo(function ColumnsCard({
  table,
  mappings,
  plan,
  content,
  onChange,
}: ColumnsCardProps): ReactNode {
  const [openMapping, setOpenMapping] = useState<ColumnMapping>();
  const groups = listTargetGroups(content);
  const choicesByKey = new Map(
    groups.flatMap(({ choices }) =>
      choices.map(choice => [getTargetKey(choice.target), choice] as const),
    ),
  );

  function selectTarget({ column }: ColumnMapping, target: ColumnTarget): void {
    setOpenMapping(undefined);
    onChange(
      table,
      changeTarget(mappings, column, target, canCreateFields(content)),
    );
  }

  return (
    <>
      <Card
        title="Columns"
        footer={
          canCreateFields(content)
            ? undefined
            : 'Only an admin can add fields, so columns without one are skipped.'
        }
      >
        {mappings.map(mapping => {
          const { column, target } = mapping;
          const choice = choicesByKey.get(getTargetKey(target));
          const warning = plan.fieldColumns.find(
            other => other.column === column,
          )?.warning;
          return (
            <Row
              key={column.index}
              title={column.label}
              titleColor={target.kind === 'skip' ? 'secondaryText' : 'text'}
              value={choice?.title}
              aria-label={`${column.label}, ${choice?.title}`}
              leading={
                choice && (
                  <IconTile icon={choice.icon} tint={choice.tint} size={36} />
                )
              }
              chevron
              onPress={() => setOpenMapping(mapping)}
            >
              <Text variant="subtitle" color="secondaryText" numberOfLines={1}>
                {describeColumn(mapping)}
              </Text>
              {warning ? (
                <Text variant="subtitle" color="warning">
                  {warning}
                </Text>
              ) : null}
            </Row>
          );
        })}
      </Card>
      {openMapping && (
        <Sheet
          title={openMapping.column.label}
          subtitle={describeColumn(openMapping)}
          onClose={() => setOpenMapping(undefined)}
        >
          {groups.map(({ title, choices }) => (
            <Card key={title} title={title}>
              {choices.map(({ target, icon, tint, ...texts }) => (
                <OptionRow
                  key={getTargetKey(target)}
                  {...texts}
                  leading={<IconTile icon={icon} tint={tint} size={36} />}
                  isSelected={
                    getTargetKey(target) === getTargetKey(openMapping.target)
                  }
                  onPress={() => selectTarget(openMapping, target)}
                />
              ))}
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
});
