export * from './PickerRow';
