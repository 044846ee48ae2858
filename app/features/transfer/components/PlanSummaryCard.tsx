import { memo, type ReactNode, useState } from 'react';

import { Card, Icon, Row } from '@app/components';
import { useServices } from '@app/services';
import { formatCount, formatQuantity } from '@data/numbers';
import type { ImportPlan } from '@data/spreadsheet/import/planImport';

import { IssueSheet } from './IssueSheet';

/** What the import adds and changes, and the rows that it leaves out. */
export const PlanSummaryCard = memo(function PlanSummaryCard({
  plan,
}: {
  plan: ImportPlan;
}): ReactNode {
  const { locale } = useServices();
  const [openList, setOpenList] = useState<'errors' | 'warnings'>();
  const closeList = (): void => setOpenList(undefined);
  const counts = [
    { title: 'New items', count: plan.createdCount },
    { title: 'Updated items', count: plan.updatedCount },
    { title: 'Unchanged items', count: plan.unchangedCount },
    { title: 'New containers', count: plan.newContainers.length },
    { title: 'New fields', count: plan.newFields.length },
  ].filter(({ count }, index) => count > 0 || index === 0);
  const errorsTitle = `${formatQuantity(plan.rejectedCount, 'row', locale)} can't be imported`;
  const warningsTitle = formatQuantity(
    plan.warnings.length,
    'thing to know',
    locale,
    'things to know',
  );

  return (
    <Card title="Summary">
      {counts.map(({ title, count }) => (
        <Row key={title} title={title} value={formatCount(count, locale)} />
      ))}
      {plan.rejectedCount > 0 && (
        <Row
          title={errorsTitle}
          titleColor="destructive"
          leading={<Icon name="alert-circle" color="destructive" />}
          chevron
          onPress={() => setOpenList('errors')}
        />
      )}
      {plan.warnings.length > 0 && (
        <Row
          title={warningsTitle}
          leading={<Icon name="information-outline" color="accent" />}
          chevron
          onPress={() => setOpenList('warnings')}
        />
      )}
      {openList === 'errors' && (
        <IssueSheet
          title={errorsTitle}
          subtitle="Fix them in your file, or import the rest"
          issues={plan.errors}
          onClose={closeList}
        />
      )}
      {openList === 'warnings' && (
        <IssueSheet
          title={warningsTitle}
          subtitle="These don't stop the import"
          issues={plan.warnings}
          onClose={closeList}
        />
      )}
    </Card>
  );
});
