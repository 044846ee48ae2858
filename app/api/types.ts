import type { components } from './schema.gen';

/** The schemas of `server/openapi.yaml`, by name. */
export type Schemas = components['schemas'];

export type ErrorCode = Schemas['ErrorCode'];

export type FieldErrors = Schemas['FieldErrors'];

export type User = Schemas['User'];
