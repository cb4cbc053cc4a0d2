import { createContext } from "react";

/** The result of `openDatabase`. Read it through `useDatabase`. */
export const DatabaseContext = createContext(null);
