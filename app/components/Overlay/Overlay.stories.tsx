import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { Button, ButtonStack, Overlay } from '@app/components';

export default { title: 'Overlay' } satisfies Meta;

export function Default(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ButtonStack>
      <Button title="Open" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Overlay label="Example" onClose={() => setIsOpen(false)}>
          <ButtonStack>
            <Button title="Close" onPress={() => setIsOpen(false)} />
          </ButtonStack>
        </Overlay>
      )}
    </ButtonStack>
  );
}
