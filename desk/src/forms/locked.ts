import {createContext} from 'react';

/** While true, the fields inside keep their text, but can be neither changed nor found wrong. */
export const Locked = createContext(false);
