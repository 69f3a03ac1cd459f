import { createContext } from 'react';

/** A dialog calls this with true while it is open. */
export const CoverContext = createContext<(covered: boolean) => void>(() => undefined);
