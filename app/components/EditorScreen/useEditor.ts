import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { type Submission, useSubmission } from '@app/hooks/useSubmission';

import { useDialogs } from '../Dialogs';

export interface Editor extends Submission {
  /** Leaves without asking, after a save or a delete. `navigate` defaults to going back. */
  close: (navigate?: () => void) => void;
  /** Goes back, asking first when there are unsaved changes. */
  cancel: () => void;
}

export interface EditorOptions {
  isDirty: boolean;
  /** Returns the message for a failed submission. */
  describeError?: (error: unknown) => string;
}

/** The state of an `EditorScreen`. While `isDirty`, Cancel, swipe and Back ask before discarding. */
export function useEditor({ isDirty, describeError }: EditorOptions): Editor {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const submission = useSubmission(describeError);
  const isClosingRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: 'Discard changes?',
      message: "Your changes haven't been saved.",
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isClosingRef.current) {
      navigation.dispatch(action);
      return;
    }
    void confirmDiscard().then(isConfirmed => {
      if (isConfirmed) {
        navigation.dispatch(action);
      }
    });
  });

  return {
    ...submission,
    // The screen still takes taps while it animates out.
    submit: async action =>
      isClosingRef.current ? undefined : submission.submit(action),
    close: (navigate = () => navigation.goBack()) => {
      isClosingRef.current = true;
      navigate();
    },
    cancel: () => navigation.goBack(),
  };
}
