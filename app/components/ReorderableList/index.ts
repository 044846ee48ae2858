export * from './ReorderableList';
