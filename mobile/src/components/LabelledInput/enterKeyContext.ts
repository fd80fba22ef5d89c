import { createContext } from "react";

/** Holds the handler of the Enter key for the single-line inputs of a form. */
export const EnterKeyContext = createContext<(() => void) | undefined>(
  undefined,
);
