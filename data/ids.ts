import { v4 } from 'uuid';

/** Returns a random UUID. On Hermes, the entry point must first import react-native-get-random-values. */
export function generateId(): string {
  return v4();
}
