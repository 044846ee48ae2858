export * from './ActionFooter';
