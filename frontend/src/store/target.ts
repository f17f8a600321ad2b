import { createContext, useContext } from "react";
import { target } from "../../constants/tokens";

export const GlovedContext = createContext(false);

/** The least size of anything that is tapped on this screen. */
export function useTarget(): number {
  return useContext(GlovedContext) ? target.glove : target.thumb;
}
