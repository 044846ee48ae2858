export * from './EditorScreen';
export * from './useEditor';
