import { createContext } from 'react';

/** The route that the app's navigator starts on, in place of Home. */
export const InitialRoute = createContext(undefined);
