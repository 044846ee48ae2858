import type { ReactNode } from 'react';

import { Card, ChoiceRow } from '@app/components';
import { COLLECTION_TEMPLATES, type CollectionTemplate } from '@data/templates';

interface TemplatePickerProps {
  template: CollectionTemplate | undefined;
  onChange: (template: CollectionTemplate | undefined) => void;
}

const CHOICES = [
  { value: undefined, label: 'Blank', subtitle: 'Add your own fields later' },
  ...COLLECTION_TEMPLATES.map(template => ({
    value: template,
    label: template.name,
    subtitle: template.summary,
  })),
];

export function TemplatePicker({
  template,
  onChange,
}: TemplatePickerProps): ReactNode {
  const fieldLabels = template?.fields.map(field => field.label).join(', ');
  return (
    <Card
      footer={
        fieldLabels
          ? `Starts with these fields: ${fieldLabels}. You can change them at any time.`
          : 'A template adds ready-made fields for a freezer, coins, books or a move.'
      }
    >
      <ChoiceRow
        label="Template"
        choices={CHOICES}
        value={template}
        onChange={onChange}
      />
    </Card>
  );
}
