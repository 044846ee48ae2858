import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, DueBadge } from '@app/components';
import { useToday } from '@app/hooks/useToday';
import { getDueState } from '@data/dueDates';
import { isIncomplete } from '@data/fields';
import type { Field, Item, RowsById } from '@data/model';

interface ItemBadgesProps {
  item: Item;
  fields: RowsById<Field>;
}

/** The due mark and the incomplete badge. Renders nothing when neither applies. */
export function ItemBadges({ item, fields }: ItemBadgesProps): ReactNode {
  const dueState = getDueState(item, fields, useToday());
  const lacksValue = isIncomplete(item, fields);
  if (!dueState && !lacksValue) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {dueState && <DueBadge state={dueState} />}
      {lacksValue && <Badge label="Incomplete" tone="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginVertical: 2 },
});
