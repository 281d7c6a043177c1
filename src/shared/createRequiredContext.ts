import { createContext, useContext } from 'react';

/** Returns a context and a hook that reads it, and throws when no provider is mounted. */
export const createRequiredContext = <Value>(contextName: string) => {
  const context = createContext<Value | null>(null);
  const useRequiredValue = (): Value => {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${contextName} has no provider above this component.`);
    }
    return value;
  };
  return [context, useRequiredValue] as const;
};
