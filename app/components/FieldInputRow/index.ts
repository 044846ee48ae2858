export * from './FieldInputRow';
