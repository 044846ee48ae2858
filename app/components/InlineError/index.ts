export * from './InlineError';
