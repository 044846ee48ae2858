import type { Meta } from '@storybook/react-native-web-vite';
import type { ReactNode } from 'react';
import { action } from 'storybook/actions';

import { Card, Text, Touchable } from '@app/components';

export default { title: 'Touchable' } satisfies Meta;

const onPress = action('press');

export function Feedback(): ReactNode {
  return (
    <Card padded>
      <Touchable onPress={onPress}>
        <Text>Fades when pressed</Text>
      </Touchable>
      <Touchable feedback="highlight" onPress={onPress}>
        <Text>Is highlighted when pressed</Text>
      </Touchable>
    </Card>
  );
}
