export * from './Card';
export * from './CardCell';
export * from './cardErrors';
