import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import {
  Card,
  type IconName,
  IconTile,
  RoleBadge,
  Row,
  Screen,
  ValueRow,
} from '@app/components';
import { OfflineBanner } from '@app/features/sync/components';
import type { ScreenProps } from '@app/navigation/types';
import { resolveIcon } from '@data/appearance';
import { listFields } from '@data/fields';
import type { CollectionContent, Role } from '@data/model';
import { hasRole } from '@data/roles';

import { CollectionGate } from '../components/CollectionGate';
import { DeleteCollectionCard } from '../components/DeleteCollectionCard';
import { LeaveCollectionCard } from '../components/LeaveCollectionCard';
import { VisibilityCard } from '../components/VisibilityCard';

interface SettingsLink {
  routeName: 'Fields' | 'Tags' | 'Members' | 'Activity' | 'Trash' | 'Backup';
  icon: IconName;
  tint: string;
  minimumRole: Role;
}

const LINK_GROUPS: readonly (readonly SettingsLink[])[] = [
  [
    {
      routeName: 'Fields',
      icon: 'form-textbox',
      tint: 'blue',
      minimumRole: 'ADMIN',
    },
    {
      routeName: 'Tags',
      icon: 'tag-multiple-outline',
      tint: 'orange',
      minimumRole: 'WRITE',
    },
    {
      routeName: 'Members',
      icon: 'account-multiple-outline',
      tint: 'indigo',
      minimumRole: 'READ',
    },
  ],
  [
    {
      routeName: 'Activity',
      icon: 'history',
      tint: 'teal',
      minimumRole: 'READ',
    },
    {
      routeName: 'Trash',
      icon: 'trash-can-outline',
      tint: 'gray',
      minimumRole: 'WRITE',
    },
    {
      routeName: 'Backup',
      icon: 'archive-arrow-down-outline',
      tint: 'brown',
      minimumRole: 'ADMIN',
    },
  ],
];

export function CollectionSettingsScreen({
  navigation,
  route,
}: ScreenProps<'CollectionSettings'>): ReactNode {
  const { collectionId } = route.params;

  const { routes } = navigation.getState();
  const previousRoute =
    routes[routes.findIndex(({ key }) => key === route.key) - 1];
  const isOpenedFromRoot =
    previousRoute?.name === 'Container' &&
    shallowEqual(previousRoute.params, { collectionId, containerId: null });

  function renderLinks(content: CollectionContent): ReactNode {
    return LINK_GROUPS.map((links, index) => (
      <Card key={index}>
        {links
          .filter(link => hasRole(content.collection.role, link.minimumRole))
          .map(({ routeName, icon, tint }) => (
            <Row
              key={routeName}
              chevron
              variant="form"
              title={routeName}
              value={
                routeName === 'Fields'
                  ? String(listFields(content.fields).length)
                  : undefined
              }
              leading={<IconTile icon={icon} tint={tint} size={36} />}
              onPress={() => navigation.navigate(routeName, { collectionId })}
            />
          ))}
      </Card>
    ));
  }

  function renderSettings(content: CollectionContent): ReactNode {
    const { collection } = content;
    const isAdmin = hasRole(collection.role, 'ADMIN');
    const isOwner = collection.role === 'OWNER';
    return (
      <Screen
        title="Settings"
        titleMode="large"
        // The covered screen still has the title from before a rename.
        backTitle={isOpenedFromRoot ? collection.name : undefined}
      >
        <OfflineBanner />
        <Card>
          <Row
            variant="form"
            title={collection.name}
            subtitle={
              isAdmin
                ? 'Edit details'
                : `Owned by ${collection.ownerDisplayName}`
            }
            leading={
              <IconTile
                icon={resolveIcon(collection.icon)}
                tint={collection.color}
                size={56}
              />
            }
            trailing={collection.role && <RoleBadge role={collection.role} />}
            chevron={isAdmin}
            onPress={
              isAdmin
                ? () =>
                    navigation.navigate('CollectionEditor', { collectionId })
                : undefined
            }
          />
          {collection.description !== '' && (
            <ValueRow
              stacked
              label="Description"
              value={collection.description}
            />
          )}
        </Card>
        {renderLinks(content)}
        {isAdmin && <VisibilityCard content={content} />}
        {isOwner ? (
          <DeleteCollectionCard collection={collection} />
        ) : (
          <LeaveCollectionCard collection={collection} />
        )}
      </Screen>
    );
  }

  return (
    <CollectionGate
      collectionId={collectionId}
      title="Settings"
      minimumRole="READ"
    >
      {renderSettings}
    </CollectionGate>
  );
}
