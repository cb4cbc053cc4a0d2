import { createContext } from "react";

/** Holds `registerSheet()`, which counts a sheet as open and returns the function that undoes it. */
export const SheetRegistryContext = createContext(null);

/** True for the descendants of a Sheet. */
export const InsideSheetContext = createContext(false);
