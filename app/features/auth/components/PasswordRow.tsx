import { type ReactNode, useState } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { FormInputRow, IconButton } from '@app/components';
import { LIMITS } from '@data/limits';

interface PasswordRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Makes the password manager offer a new password in place of a saved one. */
  isNew?: boolean;
  returnKeyType: 'next' | 'go' | 'done';
  onSubmitEditing: () => void;
}

export function PasswordRow<Values extends FieldValues, Output>({
  isNew = false,
  ...rowProps
}: PasswordRowProps<Values, Output>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormInputRow
      {...rowProps}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      placeholder={
        isNew
          ? `At least ${LIMITS.minimumPasswordLength} characters`
          : 'Required'
      }
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide what I typed' : 'Show what I typed'}
          color="secondaryText"
          size={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
