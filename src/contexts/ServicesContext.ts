import { createContext } from 'react';

import type { Services } from '../services/Services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useRequiredContext(ServicesContext);
