import { createContext } from 'react';

import type { Services } from '../services/Services';
import { useProvided } from './useProvided';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useProvided(ServicesContext);
