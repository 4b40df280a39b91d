import { type Context, createContext, use } from 'react';

/** A context that the shell fills, and the hook that reads it. */
export function serviceContext<Service>(): [Context<Service | undefined>, () => Service] {
  const context = createContext<Service | undefined>(undefined);
  function useService(): Service {
    const service = use(context);
    if (!service) throw new Error('This screen was shown outside the routes that guard it');
    return service;
  }
  return [context, useService];
}
