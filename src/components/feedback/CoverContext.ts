import { createContext } from 'react';

export type OpenDialog = { cancel(): void } | undefined;

/** A dialog tells its screen here when it opens and closes. */
export const CoverContext = createContext<(dialog: OpenDialog) => void>(() => undefined);
