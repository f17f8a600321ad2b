import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useLatest } from "../../../hooks/useLatest";
import { useSettled } from "../../../hooks/useSettled";

/** One filter's value, empty for "any", and how to set it. */
export interface FilterControl {
  value: string;
  onChange(value: string): void;
}

export interface Filters<Name extends string> {
  /** Those that are set. */
  values: Record<string, string>;
  any: boolean;
  control(name: Name): FilterControl;
  clear(): void;
  paging: [page: number, turnTo: (page: number) => void];
}

/** A page's filters live in its address, so that Back, a reload and a bookmark all keep them. */
export function useFilters<Name extends string>(...names: Name[]): Filters<Name> {
  const params = useLocalSearchParams();
  const set = names.flatMap((name) =>
    params[name] ? [[name, String(params[name])] as const] : [],
  );
  const values: Record<string, string> = Object.fromEntries(set);
  const change = (changed: Name[], value?: string): void =>
    router.setParams({
      page: undefined,
      ...Object.fromEntries(changed.map((name) => [name, value])),
    });
  return {
    values,
    any: set.length > 0,
    control: (name) => ({
      value: values[name] ?? "",
      onChange: (value) => change([name], value || undefined),
    }),
    clear: () => change(names),
    paging: [
      Math.max(1, parseInt(String(params.page), 10) || 1) - 1,
      (page) => router.setParams({ page: page > 0 ? String(page + 1) : undefined }),
    ],
  };
}

/** For a filter that is typed: it shows each key at once, and applies when the typing pauses. */
export function useTyped({ value, onChange }: FilterControl): [string, (text: string) => void] {
  const [typed, setTyped] = useState(value);
  const settled = useSettled(typed);
  const latest = useLatest({ value, onChange, settled });
  useEffect(() => {
    if (settled !== latest.current.value) latest.current.onChange(settled);
  }, [settled, latest]);
  useEffect(() => {
    if (value !== latest.current.settled) setTyped(value);
  }, [value, latest]);
  return [typed, setTyped];
}
