import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SelectScreen } from "../../../src/components/mailroom/SelectScreen";
import { useMailroomPiles, useTrolleyLoad } from "../../../src/store/piles";

/** `pile` names one of the mailroom's lists, or the trolley. */
export default function SelectRoute(): ReactNode {
  const { pile = "" } = useLocalSearchParams<{ pile?: string }>();
  const piles = new Map(Object.entries({ ...useMailroomPiles(), trolley: useTrolleyLoad() }));
  return <SelectScreen parcels={piles.get(pile) ?? []} aboard={pile === "trolley"} />;
}
