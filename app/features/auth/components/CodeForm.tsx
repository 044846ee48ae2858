import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createFormRequest } from '@app/api/createFormRequest';
import { getErrorText } from '@app/api/errors';
import type { Schemas } from '@app/api/types';
import { Button, ButtonStack, Card, FormInputRow } from '@app/components';
import { useSubmission } from '@app/hooks/useSubmission';
import { codeSchema } from '@data/schemas/account';

import { useRequestCodeMutation, useVerifyCodeMutation } from '../api';
import { RetryBanner } from './RetryBanner';

interface CodeFormProps {
  email: string;
  submitTitle: string;
  autoFocus?: boolean;
  onVerified: (session: Schemas['Session']) => Promise<unknown> | void;
}

const formSchema = z.object({ code: codeSchema });

/** Takes the code that was sent to `email`, and can request another. */
export function CodeForm({
  email,
  submitTitle,
  autoFocus,
  onVerified,
}: CodeFormProps): ReactNode {
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const [isCodeResent, setIsCodeResent] = useState(false);
  const verification = useSubmission(getErrorText);
  const resending = useSubmission(getErrorText);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  function submitCode(): void {
    resending.clearError();
    void verification.submit(
      createFormRequest(
        form,
        async ({ code }) =>
          onVerified(await verifyCode({ email, code }).unwrap()),
        { invalid_code: 'code' },
      ),
    );
  }

  function resendCode(): void {
    verification.clearError();
    void resending.submit(async () => {
      await requestCode({ email }).unwrap();
      form.reset();
      setIsCodeResent(true);
    });
  }

  return (
    <>
      <RetryBanner message={verification.error} onRetry={submitCode} />
      <RetryBanner message={resending.error} onRetry={resendCode} />
      <Card
        footer={
          isCodeResent
            ? 'We sent a new code. It works for 10 minutes.'
            : 'A code works for 10 minutes.'
        }
      >
        <FormInputRow
          control={form.control}
          name="code"
          label="Code"
          placeholder="6 digits"
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          inputMode="numeric"
          returnKeyType="done"
          onSubmitEditing={submitCode}
        />
      </Card>
      <ButtonStack>
        <Button
          title={submitTitle}
          isBusy={verification.isBusy}
          onPress={submitCode}
        />
        <Button
          title="Send a new code"
          variant="secondary"
          isBusy={resending.isBusy}
          onPress={resendCode}
        />
      </ButtonStack>
    </>
  );
}
