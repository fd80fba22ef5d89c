import { createContext } from "react";
import type { View } from "react-native";

/** Holds the function that scrolls `view` to the top of the enclosing `Screen`. */
export const RevealViewContext = createContext<
  ((view: View | null) => void) | null
>(null);
