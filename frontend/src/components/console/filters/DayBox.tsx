import type { ReactNode } from "react";
import { TextBox } from "../../Field";
import type { FilterControl } from "./useFilters";

export function DayBox({ onChange, ...box }: FilterControl & { label: string }): ReactNode {
  return <TextBox {...box} placeholder="YYYY-MM-DD" maxLength={10} onChangeText={onChange} />;
}
