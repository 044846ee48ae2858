export type { Account } from './accounts';
export { signIn, signUp, signUpVerified } from './accounts';
export { getResponseData } from './apiClient';
export type { SeededCollection } from './seedDrafts';
export type { SeedCollection } from './seedFormat';
export * from './serverActions';
