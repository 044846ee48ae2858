import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { createFormRequest } from '@app/api/createFormRequest';
import { getErrorText } from '@app/api/errors';
import {
  Banner,
  Button,
  ButtonStack,
  Card,
  FormInputRow,
  Text,
  Touchable,
} from '@app/components';
import { useCurrentUser, useSession } from '@app/features/session/hooks';
import { useSubmission } from '@app/hooks/useSubmission';
import type { ScreenProps } from '@app/navigation/types';
import { metrics } from '@app/theme';
import { currentPasswordSchema, emailSchema } from '@data/schemas/account';

import { useRequestCodeMutation, useSignInMutation } from '../api';
import { AuthScreen } from '../components/AuthScreen';
import { PasswordRow } from '../components/PasswordRow';
import { RetryBanner } from '../components/RetryBanner';
import { EMAIL_INPUT_PROPS } from '../inputProps';

const formSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  // While signed out, there is a user only when their session has expired.
  const expiredUser = useCurrentUser();
  const { startSession } = useSession();
  const [signIn] = useSignInMutation();
  const [requestCode] = useRequestCodeMutation();
  const passwordSubmission = useSubmission(getErrorText);
  const codeSubmission = useSubmission(getErrorText);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
  });
  const { isSubmitted } = form.formState;

  function submitPassword(): void {
    codeSubmission.clearError();
    void passwordSubmission.submit(
      createFormRequest(
        form,
        async values => startSession(await signIn(values).unwrap()),
        { invalid_credentials: 'password' },
      ),
    );
  }

  function submitEmail(): void {
    passwordSubmission.clearError();
    void codeSubmission.submit(async () => {
      form.clearErrors();
      if (await form.trigger('email', { shouldFocus: true })) {
        const email = emailSchema.parse(form.getValues('email'));
        await requestCode({ email }).unwrap();
        navigation.navigate('SignInCode', { email });
      }
    });
  }

  /** The form revalidates on change only after a submit, which requesting a code is not. */
  function clearUnsubmittedErrors(): void {
    if (!isSubmitted) {
      form.clearErrors();
    }
  }

  return (
    <AuthScreen
      icon="archive"
      title="Sign in"
      heading="Stowbook"
      message={
        'Know what you have and where it is.\nShare it with the people who need it.'
      }
    >
      {expiredUser && (
        <Banner
          icon="lock-clock"
          message="Please sign in again. Your changes are still on this device and will sync."
        />
      )}
      <RetryBanner
        message={passwordSubmission.error}
        onRetry={submitPassword}
      />
      <RetryBanner message={codeSubmission.error} onRetry={submitEmail} />
      <Card>
        <FormInputRow
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label="Email"
          onChange={clearUnsubmittedErrors}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordRow
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submitPassword}
        />
      </Card>
      <ButtonStack>
        <Button
          title="Sign in"
          isBusy={passwordSubmission.isBusy}
          onPress={submitPassword}
        />
        <Button
          title="Email me a code instead"
          variant="secondary"
          isBusy={codeSubmission.isBusy}
          onPress={submitEmail}
        />
      </ButtonStack>
      <Touchable
        aria-label="Create an account"
        style={styles.link}
        onPress={() =>
          navigation.navigate('SignUp', { email: form.getValues('email') })
        }
      >
        <Text variant="callout" color="secondaryText" align="center">
          New here?{' '}
          <Text variant="callout" color="accent" weight="600">
            Create an account
          </Text>
        </Text>
      </Touchable>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: metrics.touchTarget,
    paddingHorizontal: metrics.margin,
  },
});
