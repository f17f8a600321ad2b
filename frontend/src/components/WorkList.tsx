import { type Module, MODULE_NAMES } from "@handtrail/domain";
import { type ComponentProps, type ReactNode, useState } from "react";
import { Unreachable } from "../api/backend";
import { useLargeText } from "../hooks/useLargeText";
import { greeting } from "../lib/times";
import { useOffline, useShift, useWorkView } from "../store/shift";
import { Awaiting, Blank, type BlankProps } from "./Blank";
import { ButtonRow } from "./Button";
import { Section } from "./Card";
import { CardList } from "./CardList";
import { CountTiles, type Tile } from "./CountTiles";
import { Screen } from "./Screen";

/** One of a module's lists of work, with its tile. */
export interface Pile<Item> extends Omit<Tile<string>, "count"> {
  items: Item[];
  blank: Pick<BlankProps, "title" | "hint">;
  link?: ComponentProps<typeof Section>["link"];
}

interface WorkListProps<Item> extends Pick<ComponentProps<typeof Screen>, "tools"> {
  module: Module;
  piles: Pile<Item>[];
  row(item: Item): ReactNode;
  primaryButton: ReactNode;
  /** Beside `primaryButton`. With large text they scroll with the list, to leave it room. */
  secondaryButtons: ReactNode;
}

/** A module's tab: its counts, and the list behind the chosen one. It opens on the first with work in it. */
export function WorkList<Item extends { id: string }>({
  module,
  piles,
  row,
  primaryButton,
  secondaryButtons,
  tools,
}: WorkListProps<Item>): ReactNode {
  const { courier } = useShift();
  const {
    profile: { user, company, sites },
    holdings,
  } = useWorkView();
  const offline = useOffline();
  const isLargeText = useLargeText();
  const [chosen, setChosen] = useState<string>();
  const pile =
    piles.find(({ key }) => key === chosen) ??
    piles.find(({ items }) => items.length > 0) ??
    piles[0];
  if (!pile) return null;

  const site = sites.find(({ id }) => id === user.siteId);
  const sync = (): Promise<boolean> => courier.syncNow();
  return (
    <Screen
      title={MODULE_NAMES[module]}
      subtitle={`${site?.name} · ${company.name}`}
      body="list"
      gloved={module === "crossdock"}
      tools={tools}
      footer={
        <ButtonRow>
          {!isLargeText && secondaryButtons}
          {primaryButton}
        </ButtonRow>
      }
    >
      <CardList
        items={pile.items}
        row={row}
        onRefresh={sync}
        header={
          <>
            {isLargeText && <ButtonRow>{secondaryButtons}</ButtonRow>}
            <Section title={`${greeting(company.timezone)}, ${user.name.split(" ")[0]}`}>
              <CountTiles
                tiles={piles.map((each) => ({ ...each, count: each.items.length }))}
                chosen={pile.key}
                onChoose={setChosen}
              />
            </Section>
            <Section title={pile.label} link={pile.items.length > 0 ? pile.link : undefined} />
          </>
        }
        blank={
          holdings.complete ? (
            <Blank icon={pile.icon} {...pile.blank} />
          ) : (
            <Awaiting error={offline && new Unreachable()} retry={sync} />
          )
        }
      />
    </Screen>
  );
}
