import { MODULE_NAMES } from "@handtrail/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../../../constants/tokens";
import { useProfile } from "../../../store/shift";
import type { BlankProps } from "../../Blank";
import type { Option } from "../../Chips";
import { ChoiceBox } from "../../Field";
import { SearchBox } from "../../SearchBox";
import { DayBox } from "./DayBox";
import { type FilterControl, useTyped } from "./useFilters";

type Labelled = FilterControl & { label: string };

export function FilterRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label="Filters" style={styles.row}>
      {children}
    </View>
  );
}

export function SearchFilter({ label, ...control }: Labelled): ReactNode {
  const [typed, setTyped] = useTyped(control);
  return (
    <View style={styles.search}>
      <SearchBox label={label} value={typed} onChangeText={setTyped} blurOnSubmit={false} />
    </View>
  );
}

export function DayFilter({ label, ...control }: Labelled): ReactNode {
  const [typed, setTyped] = useTyped(control);
  return (
    <View style={styles.choice}>
      <DayBox label={label} value={typed} onChange={setTyped} />
    </View>
  );
}

export function ChoiceFilter(box: Labelled & { options: Option<string>[] }): ReactNode {
  return (
    <View style={styles.choice}>
      <ChoiceBox {...box} />
    </View>
  );
}

/** "All", or one of the options. It stays away where there is only one. */
export function NarrowingFilter({
  all,
  options,
  ...box
}: Labelled & { all: string; options: Option<string>[] }): ReactNode {
  if (options.length < 2 && !box.value) return null;
  const choices = [{ value: "", label: all }, ...options];
  // A bookmarked URL may name a deleted site or a disabled module, which must not display as `all`.
  if (!choices.some(({ value }) => value === box.value))
    choices.push({ value: box.value, label: "No longer available" });
  return <ChoiceFilter {...box} options={choices} />;
}

export function useSiteOptions(): Option<string>[] {
  return useProfile().sites.map(({ id, name }) => ({ value: id, label: name }));
}

export function SiteFilter(control: FilterControl): ReactNode {
  return <NarrowingFilter label="Site" all="All sites" options={useSiteOptions()} {...control} />;
}

export function ModuleFilter(control: FilterControl): ReactNode {
  const options = useProfile().modules.map((value) => ({ value, label: MODULE_NAMES[value] }));
  return <NarrowingFilter label="Module" all="All modules" options={options} {...control} />;
}

export function nothingMatches(clear: () => void): BlankProps {
  return {
    icon: "search-outline",
    title: "Nothing matches",
    hint: "Try a shorter search or fewer filters.",
    action: { label: "Clear filters", onPress: clear },
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: space.md },
  search: { flexGrow: 3, flexShrink: 1, flexBasis: 320 },
  choice: { flexGrow: 1, minWidth: 150, maxWidth: "100%" },
});
