import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { CardCell, Row, Sheet } from '@app/components';
import type { RowIssue } from '@data/spreadsheet/import/types';

interface IssueSheetProps {
  title: string;
  subtitle: string;
  issues: readonly RowIssue[];
  onClose: () => void;
}

export function IssueSheet({
  issues,
  ...sheetProps
}: IssueSheetProps): ReactNode {
  return (
    <Sheet size="full" {...sheetProps}>
      <FlashList
        data={issues}
        renderItem={({ item: { rowNumber, columnLabel, reason }, index }) => (
          <CardCell isFirst={index === 0} isLast={index === issues.length - 1}>
            <Row
              title={
                columnLabel === null
                  ? `Row ${rowNumber}`
                  : `Row ${rowNumber} · ${columnLabel}`
              }
              subtitle={reason}
            />
          </CardCell>
        )}
      />
    </Sheet>
  );
}
