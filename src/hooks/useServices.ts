import type { Services } from '@/services/services';
import { useRuntime } from './RuntimeContext';

export function useServices(): Services {
  return useRuntime().services;
}
