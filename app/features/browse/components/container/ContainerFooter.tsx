import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardFooter, EmptyState, IconTile, Row } from '@app/components';
import { useServices } from '@app/services';
import {
  countItemsWithin,
  listContainerItems,
  listItemsWithin,
} from '@data/itemIndex';
import type { CollectionContent } from '@data/model';
import { formatQuantity } from '@data/numbers';
import { hasRole } from '@data/roles';
import { listTotalFields } from '@data/totals';
import { listChildren } from '@data/tree';

import { describeTotals } from '../../itemText';

interface ContainerFooterProps {
  content: CollectionContent;
  containerId: string | null;
}

/** The count and totals of a container with its descendants, or its empty state. */
export function ContainerFooter({
  content,
  containerId,
}: ContainerFooterProps): ReactNode {
  const navigation = useNavigation();
  const { locale } = useServices();
  const { collection, containers, fields } = content;
  const totalTexts = useMemo(
    () =>
      listTotalFields(fields).length === 0
        ? []
        : describeTotals(listItemsWithin(content, containerId), fields, locale),
    [containerId, content, fields, locale],
  );
  const itemCount = countItemsWithin(content, containerId);
  const ownItemCount = listContainerItems(content, containerId).length;

  if (itemCount === 0) {
    const hasChildren = listChildren(containers, containerId).length > 0;
    const writerMessage = hasChildren
      ? 'Add an item here, or open a container and add it there.'
      : 'Add your first item, or make containers to sort things into.';
    return (
      <EmptyState
        icon="cube-outline"
        tint={collection.color}
        title="No items yet"
        message={
          hasRole(collection.role, 'WRITE')
            ? writerMessage
            : 'Items show here as soon as someone adds them.'
        }
      />
    );
  }

  const countText = formatQuantity(itemCount, 'item', locale);
  const scopeText =
    ownItemCount === itemCount ? countText : `${countText} in total`;
  return (
    <>
      {ownItemCount === 0 && (
        <Card style={styles.notice}>
          {containerId === null ? (
            <Row
              title="All items"
              subtitle="From every container, in one list"
              leading={
                <IconTile
                  icon="format-list-text"
                  tint={collection.color}
                  size={36}
                />
              }
              chevron
              onPress={() =>
                navigation.navigate('AllItems', { collectionId: collection.id })
              }
            />
          ) : (
            <Row
              title="Every item is in a container above."
              titleColor="secondaryText"
            />
          )}
        </Card>
      )}
      <CardFooter>{[scopeText, ...totalTexts].join(' · ')}</CardFooter>
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: 0 } });
