import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { OptionRow, Row } from '../Row';
import { Sheet } from '../Sheet';

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Destructive actions are listed last, in a card of their own. */
  isDestructive?: boolean;
  /** When defined, the action is a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export interface MenuOptions {
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, so that `canEdit && {…}` can be listed. */
  actions: readonly (MenuAction | false)[];
  /** Follows the actions. It receives the function that closes the menu. */
  renderFooter?: (closeMenu: () => void) => ReactNode;
}

export function ActionMenu({
  title,
  subtitle,
  actions,
  renderFooter,
  onClose,
}: MenuOptions & { onClose: () => void }): ReactNode {
  const listedActions = actions.filter(action => action !== false);
  const groups = [
    listedActions.filter(action => !action.isDestructive),
    listedActions.filter(action => action.isDestructive),
  ].filter(group => group.length > 0);

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {groups.map((group, groupIndex) => (
        <Card key={groupIndex} style={styles.group}>
          {group.map((action, index) => (
            <MenuRow key={index} action={action} onClose={onClose} />
          ))}
        </Card>
      ))}
      {renderFooter?.(onClose)}
    </Sheet>
  );
}

function MenuRow({
  action,
  onClose,
}: {
  action: MenuAction;
  onClose: () => void;
}): ReactNode {
  const { title, subtitle, icon, isDestructive, isSelected, disabled } = action;
  const rowProps = {
    title,
    subtitle,
    disabled,
    titleColor: isDestructive ? ('destructive' as const) : undefined,
    leading: icon && (
      <Icon name={icon} color={isDestructive ? 'destructive' : 'accent'} />
    ),
    onPress: () => {
      onClose();
      action.onPress();
    },
  };
  return isSelected === undefined ? (
    <Row {...rowProps} />
  ) : (
    <OptionRow {...rowProps} isSelected={isSelected} />
  );
}

const styles = StyleSheet.create({ group: { marginBottom: 16 } });
