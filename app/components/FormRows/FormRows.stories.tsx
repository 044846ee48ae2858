import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Card, FormInputRow, FormSwitchRow } from '@app/components';

export default { title: 'FormRows' } satisfies Meta;

export function Default(): ReactNode {
  const { control } = useForm({
    defaultValues: { label: 'Value', mandatory: true },
  });
  return (
    <Card>
      <FormInputRow control={control} name="label" label="Label" />
      <FormSwitchRow control={control} name="mandatory" label="Mandatory" />
    </Card>
  );
}
