import { createContext, useContext, useEffect } from 'react';

/** Adds an error message to the enclosing card, and returns the function that removes it. */
export type RegisterError = (message: string) => () => void;

export const CardErrorContext = createContext<RegisterError | undefined>(
  undefined,
);

/** Shows `message` under the enclosing card for as long as it is defined. */
export function useCardError(message: string | undefined): void {
  const registerError = useContext(CardErrorContext);
  useEffect(
    () => (message ? registerError?.(message) : undefined),
    [message, registerError],
  );
}
