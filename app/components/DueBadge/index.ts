export * from './DueBadge';
