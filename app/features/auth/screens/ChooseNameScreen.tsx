import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createFormRequest } from '@app/api/createFormRequest';
import { getErrorText } from '@app/api/errors';
import { Button, ButtonStack, Card, FormInputRow } from '@app/components';
import { useUpdateAccountMutation } from '@app/features/account/api';
import { useSession } from '@app/features/session/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import { displayNameSchema } from '@data/schemas/account';

import { AuthScreen } from '../components/AuthScreen';
import { RetryBanner } from '../components/RetryBanner';
import { NAME_INPUT_PROPS } from '../inputProps';

const formSchema = z.object({ displayName: displayNameSchema });

/** Follows a code sign-in that created the account. */
export function ChooseNameScreen(): ReactNode {
  const { signOut, updateUser } = useSession();
  const [updateAccount] = useUpdateAccountMutation();
  const submission = useSubmission(getErrorText);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '' },
  });

  function submitForm(): void {
    void submission.submit(
      createFormRequest(form, async values =>
        updateUser(await updateAccount(values).unwrap()),
      ),
    );
  }

  return (
    <AuthScreen
      icon="hand-wave"
      title="Welcome"
      heading="Welcome"
      message="What should we call you? People you share with will see this name."
    >
      <RetryBanner message={submission.error} onRetry={submitForm} />
      <Card>
        <FormInputRow
          {...NAME_INPUT_PROPS}
          autoFocus
          control={form.control}
          name="displayName"
          label="Name"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      <ButtonStack>
        <Button
          title="Continue"
          isBusy={submission.isBusy}
          onPress={submitForm}
        />
        <Button
          title="Use another email"
          variant="secondary"
          onPress={() => void submission.submit(signOut)}
        />
      </ButtonStack>
    </AuthScreen>
  );
}
