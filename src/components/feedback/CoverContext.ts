import { createContext, type ReactNode } from 'react';

export type OpenDialog = { element: ReactNode; cancel(): void } | undefined;

/** A dialog hands itself to its screen here, to be drawn over all of it. */
export const CoverContext = createContext<(dialog: OpenDialog) => void>(() => undefined);
