import type { ReactNode } from 'react';

import { IconTile, Row, Text } from '@app/components';

import type { EntryDescription } from '../describeEntry';

interface ActivityRowProps {
  description: EntryDescription;
  timeText: string;
  onPress?: () => void;
}

export function ActivityRow({
  description: { author, phrase, details, icon, tint },
  timeText,
  onPress,
}: ActivityRowProps): ReactNode {
  return (
    <Row
      leading={<IconTile icon={icon} tint={tint} size={36} />}
      title={
        <>
          <Text weight="600">{author}</Text> {phrase}
        </>
      }
      titleLines={4}
      chevron={onPress !== undefined}
      onPress={onPress}
    >
      {details.map((detail, index) => (
        <Text key={index} variant="subtitle" numberOfLines={3}>
          {detail}
        </Text>
      ))}
      <Text variant="subtitle" color="secondaryText" tabular>
        {timeText}
      </Text>
    </Row>
  );
}
