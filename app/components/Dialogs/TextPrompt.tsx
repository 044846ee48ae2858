import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useSubmission } from '@app/hooks/useSubmission';
import { useServices } from '@app/services';
import { createStylesHook, metrics } from '@app/theme';

import { InlineError } from '../InlineError';
import {
  TextInput,
  type TextInputHandle,
  type TextInputProps,
} from '../TextInput';
import type { ConfirmationOptions } from './Confirmation';
import { Dialog } from './Dialog';

export interface PromptOptions extends ConfirmationOptions {
  /** The input's accessibility label and default placeholder. */
  label: string;
  initialValue?: string;
  inputProps?: TextInputProps;
  /** Returns an error message for an invalid `value`. */
  validate?: (value: string) => string | undefined;
  /** The prompt closes when this resolves. When it rejects, the text stays, with an error. */
  onSubmit: (value: string) => Promise<unknown> | void;
  /** Returns the message for a rejection of `onSubmit`. */
  describeError?: (error: unknown) => string;
}

/** Android shows no keyboard for an input that is focused before the dialog's window is. */
export const ANDROID_FOCUS_DELAY_MS = 250;

export function TextPrompt({
  label,
  initialValue = '',
  inputProps,
  confirmTitle,
  isDestructive = false,
  validate,
  onSubmit,
  describeError,
  onClose,
  ...dialogProps
}: PromptOptions & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const inputRef = useRef<TextInputHandle>(null);
  const [value, setValue] = useState(initialValue);
  const [validationError, setValidationError] = useState<string>();
  const submission = useSubmission(describeError);
  const isFocusDelayed = Platform.OS === 'android';

  useEffect(() => {
    if (!isFocusDelayed) {
      return undefined;
    }
    return clock.setTimeout(
      () => inputRef.current?.focus(),
      ANDROID_FOCUS_DELAY_MS,
    );
  }, [clock, isFocusDelayed]);

  function submitValue(): void {
    const error = validate?.(value);
    setValidationError(error);
    if (error === undefined) {
      void submission.submit(async () => {
        await onSubmit(value);
        onClose();
      });
    }
  }

  return (
    <Dialog
      {...dialogProps}
      confirmButton={{
        title: confirmTitle,
        variant: isDestructive ? 'destructive' : 'primary',
        isBusy: submission.isBusy,
        onPress: submitValue,
      }}
      onCancel={onClose}
    >
      <TextInput
        ref={inputRef}
        autoFocus={!isFocusDelayed}
        selectTextOnFocus
        aria-label={label}
        placeholder={label}
        returnKeyType="done"
        submitBehavior={inputProps?.multiline ? 'newline' : 'submit'}
        {...inputProps}
        value={value}
        onChangeText={text => {
          setValue(text);
          setValidationError(undefined);
        }}
        onSubmitEditing={submitValue}
        style={styles.input}
      />
      <InlineError message={validationError ?? submission.error} />
    </Dialog>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    minHeight: 46,
    marginTop: 16,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: metrics.cardRadius,
    backgroundColor: colors.fill,
  },
}));
