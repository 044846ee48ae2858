import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createFormRequest } from '@app/api/createFormRequest';
import { getErrorText } from '@app/api/errors';
import { Button, ButtonStack, Card, FormInputRow } from '@app/components';
import { useSession } from '@app/features/session/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import type { ScreenProps } from '@app/navigation/types';
import {
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from '@data/schemas/account';

import { useSignUpMutation } from '../api';
import { AuthScreen } from '../components/AuthScreen';
import { PasswordRow } from '../components/PasswordRow';
import { RetryBanner } from '../components/RetryBanner';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS } from '../inputProps';

const formSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactNode {
  const { startSession } = useSession();
  const [signUp] = useSignUpMutation();
  const submission = useSubmission(getErrorText);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });

  function submitForm(): void {
    void submission.submit(
      createFormRequest(
        form,
        async values => startSession(await signUp(values).unwrap()),
        { email_taken: 'email' },
      ),
    );
  }

  return (
    <AuthScreen
      icon="account-plus"
      title="New account"
      heading="Create an account"
      message="Your collections stay in sync on all your devices, and work offline."
    >
      <RetryBanner message={submission.error} onRetry={submitForm} />
      <Card>
        <FormInputRow
          {...NAME_INPUT_PROPS}
          control={form.control}
          name="displayName"
          label="Name"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormInputRow
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label="Email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordRow
          isNew
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      <ButtonStack>
        <Button
          title="Create account"
          isBusy={submission.isBusy}
          onPress={submitForm}
        />
      </ButtonStack>
    </AuthScreen>
  );
}
