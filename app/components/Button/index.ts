export * from './Button';
export * from './ButtonStack';
export * from './IconButton';
