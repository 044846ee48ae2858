import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  Icon,
  IconButton,
  Row,
  RowBody,
  Text,
  ValueRow,
} from '@app/components';
import { useServices } from '@app/services';

import { describeRejection } from '../describeRejection';
import type { RejectedEdit } from '../types';

interface RejectedEditCardProps {
  edit: RejectedEdit;
  onDiscard: () => void;
}

export function RejectedEditCard({
  edit,
  onDiscard,
}: RejectedEditCardProps): ReactNode {
  const { locale } = useServices();
  const { title, subtitle, reason, values } = describeRejection(edit, locale);
  return (
    <Card>
      <Row
        title={<Text weight="600">{title}</Text>}
        subtitle={subtitle}
        accessory={
          <IconButton
            icon="trash-can-outline"
            label={`Discard ${title}`}
            color="secondaryText"
            size={21}
            onPress={onDiscard}
          />
        }
      />
      <RowBody style={styles.reason}>
        <Icon name="alert-circle" color="destructive" size={18} />
        <Text variant="caption" color="destructive" style={styles.reasonText}>
          {reason}
        </Text>
      </RowBody>
      {values.map(({ label, text }, index) => (
        <ValueRow key={index} label={label} value={text} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { gap: 8, paddingVertical: 9 },
  reasonText: { flex: 1, lineHeight: 18 },
});
