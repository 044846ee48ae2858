import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow, Card, type Editor } from '@app/components';
import { useItemActions } from '@app/features/browse/hooks/useItemActions';
import { removeRoutes, type StateRoute } from '@app/navigation/navigationState';
import type { Item } from '@data/model';

interface DeleteItemCardProps {
  collectionId: string;
  item: Item;
  editor: Editor;
}

export function DeleteItemCard({
  collectionId,
  item,
  editor,
}: DeleteItemCardProps): ReactNode {
  const navigation = useNavigation();
  const { actions } = useItemActions(collectionId);

  /** Closes the editor and the detail screen under it. */
  function closeItemScreens(): void {
    const isItemRoute = ({ params = {} }: StateRoute): boolean =>
      'itemId' in params && params.itemId === item.id;
    navigation.dispatch(state =>
      CommonActions.reset(removeRoutes(state, isItemRoute)),
    );
  }

  async function deleteItem(): Promise<void> {
    // The editor covers the notice of a failure, so it must show one itself.
    if (!(await actions.deleteItems([item]))) {
      throw new Error(`The deletion of item ${item.id} was not stored.`);
    }
    editor.close(closeItemScreens);
  }

  return (
    <Card>
      <ActionRow
        isDestructive
        title="Delete item"
        onPress={() => void editor.submit(deleteItem)}
      />
    </Card>
  );
}
