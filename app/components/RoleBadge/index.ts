export * from './RoleBadge';
