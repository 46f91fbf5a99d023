import { createContext, useContext } from 'react';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}

/** Returns a getter for one instance per `Services`, so that stores and clients are not globals. */
export function memoizeByServices<Instance>(
  create: (services: Services) => Instance,
): (services: Services) => Instance {
  const instances = new WeakMap<Services, Instance>();
  return services => {
    if (!instances.has(services)) {
      instances.set(services, create(services));
    }
    return instances.get(services)!;
  };
}
