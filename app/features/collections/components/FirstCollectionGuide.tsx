import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionRow,
  Button,
  Card,
  EmptyState,
  IconTile,
  Row,
} from '@app/components';
import { COLLECTION_TEMPLATES } from '@data/templates';

interface FirstCollectionGuideProps {
  /** `false` until the server has confirmed that the account has no collection. */
  isListLoaded: boolean;
  onCreate: (templateId?: string) => void;
  onImport: () => void;
  onRestore: () => void;
}

/** The Collections tab's empty state. */
export function FirstCollectionGuide({
  isListLoaded,
  onCreate,
  onImport,
  onRestore,
}: FirstCollectionGuideProps): ReactNode {
  return (
    <>
      <EmptyState
        title={
          isListLoaded ? 'No collections yet' : 'No collections on this device'
        }
        message={
          isListLoaded
            ? 'Start with anything you collect or keep.'
            : "Any that you already have will appear once you're connected."
        }
        illustration={
          <View style={styles.tiles}>
            <IconTile icon="snowflake" tint="teal" size={52} />
            <IconTile icon="archive-outline" tint="blue" size={76} />
            <IconTile icon="bookshelf" tint="indigo" size={52} />
          </View>
        }
      >
        <Button title="New collection" onPress={onCreate} />
        <Button
          title="Import a spreadsheet"
          variant="secondary"
          onPress={onImport}
        />
      </EmptyState>
      <Card title="Or start from a template">
        {COLLECTION_TEMPLATES.map(({ id, name, summary, icon, color }) => (
          <Row
            key={id}
            chevron
            title={name}
            subtitle={summary}
            leading={<IconTile icon={icon} tint={color} size={36} />}
            onPress={() => onCreate(id)}
          />
        ))}
      </Card>
      <Card>
        <ActionRow
          icon="backup-restore"
          title="Restore a backup"
          onPress={onRestore}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
});
