import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ButtonStack, Sheet, type SheetProps } from '@app/components';

interface FormSheetProps extends Omit<SheetProps, 'size' | 'footer'> {
  /** They follow the inputs, because a footer would be under the keyboard. */
  buttons: ReactNode;
  afterButtons?: ReactNode;
}

/** Leaves room under the focused input for its error and the first button. */
const KEYBOARD_GAP = 120;

export function FormSheet({
  buttons,
  afterButtons,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} size="full">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
      >
        {children}
        <ButtonStack>{buttons}</ButtonStack>
        {afterButtons}
      </KeyboardAwareScrollView>
    </Sheet>
  );
}
