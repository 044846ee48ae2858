export * from './ActionMenu';
export * from './Confirmation';
export * from './Dialog';
export * from './DialogProvider';
export * from './TextPrompt';
