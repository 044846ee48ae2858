export * from './DateRow';
