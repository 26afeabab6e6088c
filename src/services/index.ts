import {createContext, useContext} from 'react';
import type {Backend} from '../api/backend';
import type {Device} from '../device';

export type Services = {backend: Backend; device: Device};

export const ServicesContext = createContext<Services | null>(null);

function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function useBackend(): Backend {
  return useServices().backend;
}

export function useDevice(): Device {
  return useServices().device;
}
