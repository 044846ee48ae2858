export * from './FormRows';
