import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createFormRequest } from '@app/api/createFormRequest';
import { getErrorText } from '@app/api/errors';
import { Card, EditorScreen, useEditor } from '@app/components';
import { PasswordRow } from '@app/features/auth/components/PasswordRow';
import { useCurrentUser, useSession } from '@app/features/session/hooks';
import { useShowNotice } from '@app/features/sync/hooks';
import {
  currentPasswordSchema,
  newPasswordSchema,
} from '@data/schemas/account';

import { useSetPasswordMutation } from '../api';

export function PasswordScreen(): ReactNode {
  const user = useCurrentUser();
  const { updateUser } = useSession();
  const showNotice = useShowNotice();
  const [setPassword] = useSetPasswordMutation();
  const requiresCurrentPassword = user?.requiresCurrentPassword === true;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        currentPassword: requiresCurrentPassword
          ? currentPasswordSchema
          : z.string(),
        newPassword: newPasswordSchema,
      }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const editor = useEditor({
    isDirty: form.formState.isDirty,
    describeError: getErrorText,
  });

  const savePassword = createFormRequest(form, async values => {
    await updateUser(await setPassword(values).unwrap());
    showNotice('Your password is saved.');
    editor.close();
  });

  return (
    <EditorScreen title="Password" editor={editor} onSave={savePassword}>
      {requiresCurrentPassword && (
        <Card footer="Forgot it? Sign out, sign in with an emailed code, and come back here.">
          <PasswordRow
            control={form.control}
            name="currentPassword"
            label="Current password"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        </Card>
      )}
      <Card footer="Saving signs you out on your other devices.">
        <PasswordRow
          isNew
          control={form.control}
          name="newPassword"
          label="New password"
          returnKeyType="done"
          onSubmitEditing={() => void editor.submit(savePassword)}
        />
      </Card>
    </EditorScreen>
  );
}
