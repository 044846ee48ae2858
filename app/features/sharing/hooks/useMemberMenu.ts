import { getErrorText } from '@app/api/errors';
import type { Schemas } from '@app/api/types';
import { type MenuAction, useDialogs } from '@app/components';
import { useRefresh, useShowNotice } from '@app/features/sync/hooks';
import type { Collection } from '@data/model';

import { useRemoveMemberMutation, useTransferOwnershipMutation } from '../api';
import { useChangeRole } from './useChangeRole';

type Member = Schemas['Member'];

const ROLE_CHOICES = [
  {
    role: 'READ',
    title: 'Read',
    subtitle: 'Can browse and search',
    icon: 'eye-outline',
  },
  {
    role: 'WRITE',
    title: 'Write',
    subtitle: 'Can also add, edit and delete items and containers',
    icon: 'pencil-outline',
  },
  {
    role: 'ADMIN',
    title: 'Admin',
    subtitle: 'Can also manage fields, members and visibility',
    icon: 'shield-account-outline',
  },
] as const;

/** Returns a function that opens the menu of what an admin can do with a member. */
export function useMemberMenu(
  collection: Collection,
): (member: Member) => void {
  const { confirm, showMenu } = useDialogs();
  const { refresh } = useRefresh();
  const showNotice = useShowNotice();
  const changeRole = useChangeRole(collection.id);
  const [removeMember] = useRemoveMemberMutation();
  const [transferOwnership] = useTransferOwnershipMutation();

  function showError(error: unknown): void {
    showNotice(getErrorText(error));
  }

  async function confirmAndRemove({
    userId,
    displayName,
  }: Member): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: `They will no longer be a member of ${collection.name}. What they added stays.`,
      confirmTitle: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember({ collectionId: collection.id, userId }).unwrap();
    }
  }

  async function confirmAndTransfer({
    userId,
    displayName,
  }: Member): Promise<void> {
    const isConfirmed = await confirm({
      title: `Make ${displayName} the owner?`,
      message: `You will be an admin of ${collection.name}. Only the new owner can give it back or delete it.`,
      confirmTitle: 'Make owner',
      isDestructive: true,
    });
    if (isConfirmed) {
      await transferOwnership({ collectionId: collection.id, userId }).unwrap();
      await refresh();
    }
  }

  return member =>
    showMenu({
      title: member.displayName || member.email,
      subtitle: member.email,
      actions: [
        ...ROLE_CHOICES.map(({ role, ...choice }): MenuAction => ({
          ...choice,
          isSelected: member.role === role,
          onPress: () => void changeRole(member.userId, role).catch(showError),
        })),
        collection.role === 'OWNER' && {
          title: 'Transfer ownership',
          icon: 'crown-outline',
          isDestructive: true,
          onPress: () => void confirmAndTransfer(member).catch(showError),
        },
        {
          title: 'Remove from collection',
          icon: 'account-remove-outline',
          isDestructive: true,
          onPress: () => void confirmAndRemove(member).catch(showError),
        },
      ],
    });
}
