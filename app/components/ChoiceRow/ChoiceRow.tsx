import type { ReactNode } from 'react';

import { useDialogs } from '../Dialogs';
import { Icon } from '../Icon';
import { Row } from '../Row';

export interface Choice<Value> {
  value: Value;
  label: string;
  subtitle?: string;
}

export interface ChoiceRowProps<Value> {
  label: string;
  subtitle?: string;
  choices: readonly Choice<Value>[];
  value: Value;
  /** Shown when `value` is not one of `choices`. */
  placeholder?: string;
  /** Shows the value with a lock in place of the menu. */
  isLocked?: boolean;
  onChange: (value: Value) => void;
}

/** Shows the current choice, and opens a menu of the others. */
export function ChoiceRow<Value>({
  label,
  subtitle,
  choices,
  value,
  placeholder,
  isLocked = false,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const { showMenu } = useDialogs();
  const selectedLabel =
    choices.find(choice => choice.value === value)?.label ?? placeholder;

  function showChoices(): void {
    showMenu({
      title: label,
      actions: choices.map(choice => ({
        title: choice.label,
        subtitle: choice.subtitle,
        isSelected: choice.value === value,
        onPress: () => onChange(choice.value),
      })),
    });
  }

  return (
    <Row
      variant="form"
      title={label}
      subtitle={subtitle}
      value={selectedLabel}
      aria-label={selectedLabel ? `${label}, ${selectedLabel}` : label}
      trailing={
        <Icon
          name={isLocked ? 'lock-outline' : 'unfold-more-horizontal'}
          size={18}
        />
      }
      onPress={isLocked ? undefined : showChoices}
    />
  );
}
