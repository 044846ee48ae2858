import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import { Button, ButtonStack, useDialogs } from '@app/components';

export default { title: 'Dialogs' } satisfies Meta;

const onPress = action('press');

export function Menu(): ReactNode {
  const { showMenu } = useDialogs();
  return (
    <ButtonStack>
      <Button
        title="Open menu"
        onPress={() =>
          showMenu({
            title: 'Box 17',
            actions: [
              { title: 'Rename', icon: 'pencil-outline', onPress },
              {
                title: 'Delete',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress,
              },
            ],
          })
        }
      />
    </ButtonStack>
  );
}

export function Confirmation(): ReactNode {
  const { confirm } = useDialogs();
  return (
    <ButtonStack>
      <Button
        title="Open confirmation"
        onPress={() =>
          void confirm({
            title: 'Delete “Value”?',
            message: 'This removes its value from 12 items.',
            confirmTitle: 'Delete',
            isDestructive: true,
          })
        }
      />
    </ButtonStack>
  );
}

export function Prompt(): ReactNode {
  const { showPrompt } = useDialogs();
  return (
    <ButtonStack>
      <Button
        title="Open prompt"
        onPress={() =>
          showPrompt({
            title: 'Rename',
            label: 'Name',
            initialValue: 'Box 17',
            confirmTitle: 'Save',
            onSubmit: onPress,
          })
        }
      />
    </ButtonStack>
  );
}
