export * from './ActionRow';
export * from './OptionRow';
export * from './Row';
export * from './RowBody';
export * from './ValueRow';
