import type { Tone } from "@handtrail/domain";
import { createContext, useContext } from "react";

export interface Question {
  title: string;
  message: string;
  /** The button that says yes. */
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

/** The app's own toast and question: the system's alert does nothing in a browser. */
export interface Prompts {
  toast(message: string, tone?: Tone): void;
  ask(question: Question): Promise<boolean>;
}

export const PromptsContext = createContext<Prompts | null>(null);

export function usePrompts(): Prompts {
  const prompts = useContext(PromptsContext);
  if (!prompts) throw new Error("There is no prompt host above this screen.");
  return prompts;
}
