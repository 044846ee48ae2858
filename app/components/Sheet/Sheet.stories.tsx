import type { Meta } from '@storybook/react-native-web-vite';
import { type ReactNode, useState } from 'react';

import { Button, ButtonStack, Card, Row, Sheet } from '@app/components';

export default { title: 'Sheet' } satisfies Meta;

export function Default(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ButtonStack>
      <Button title="Open" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Sort by" onClose={() => setIsOpen(false)}>
          <Card>
            <Row title="Name" />
          </Card>
        </Sheet>
      )}
    </ButtonStack>
  );
}
