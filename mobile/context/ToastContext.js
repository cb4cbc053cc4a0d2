import { createContext } from "react";

/** A ref to the toast container. Use it through `useToast`. */
export const ToastContext = createContext(null);
