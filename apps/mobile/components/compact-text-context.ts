import { createContext } from 'react';

/** True inside a fixed bar, where every `Text` is compact so that the content keeps its room. */
export const CompactTextContext = createContext(false);
