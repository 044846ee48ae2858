import type { ReactNode } from 'react';

import { Icon, type IconName } from '../Icon';
import { Row } from './Row';

export interface ActionRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A row that acts as a button, such as "Delete field". */
export function ActionRow({
  title,
  subtitle,
  icon,
  isDestructive = false,
  disabled,
  onPress,
}: ActionRowProps): ReactNode {
  const color = isDestructive ? 'destructive' : 'accent';
  return (
    <Row
      title={title}
      subtitle={subtitle}
      titleColor={color}
      leading={icon && <Icon name={icon} color={color} />}
      disabled={disabled}
      onPress={() => onPress()}
    />
  );
}
