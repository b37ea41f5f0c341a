import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '../services/appServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices is used outside the app');
  return services;
}

export const useDevice = () => useServices().device;
export const useSession = () => useStore(useServices().session.state);
export const useUnits = () => useStore(useServices().preferences.state, chosen => chosen.units);
