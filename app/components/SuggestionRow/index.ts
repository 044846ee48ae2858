export * from './SuggestionRow';
