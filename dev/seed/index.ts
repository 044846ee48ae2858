export type { Account, Login } from './accounts';
export { signIn, signUp, signUpVerified } from './accounts';
export { type ApiClient, createApiClient, getResponseData } from './apiClient';
export type { SeededCollection } from './seedDrafts';
export type { SeedCollection, SeedField, SeedItem } from './seedFormat';
export * from './serverActions';
