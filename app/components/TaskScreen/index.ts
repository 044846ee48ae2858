export * from './TaskScreen';
