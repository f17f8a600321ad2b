import { CARRIER_NAMES, type Master } from "@handtrail/domain";
import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useEntry } from "../../hooks/useEntry";
import { type PastLeg, recentLegs } from "../../services/dockPiles";
import { shipNext } from "../../services/dockWork";
import { useMaster } from "../../store/master";
import { usePrompts } from "../../store/prompts";
import { useShift, useWorkView } from "../../store/shift";
import { Awaiting } from "../Blank";
import { Button } from "../Button";
import { Card, Section } from "../Card";
import { optionsOf } from "../Chips";
import { ChoiceField, Field } from "../Field";
import { Notice } from "../Notice";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { MasterRow } from "./MasterRow";
import { printPaper } from "./PrintButtons";

const RECENT_ADDRESSES = 3;
const CARRIERS = [{ value: "", label: "Choose a carrier" }, ...optionsOf(CARRIER_NAMES)];
const BLANK_LEG = { nextCarrier: "", haulier: "", destinationSiteId: "", destination: "" };

function RecentAddresses({ onPick }: { onPick(leg: PastLeg): void }): ReactNode {
  const view = useWorkView();
  const legs = useMemo(() => recentLegs(view, RECENT_ADDRESSES), [view]);
  if (legs.length === 0) return null;
  return (
    <Section title="Recent addresses">
      <Card flush>
        {legs.map((leg) => {
          const [name, ...lines] = leg.destination.split("\n");
          return (
            <Row
              key={leg.destination}
              icon="time-outline"
              title={name}
              facts={lines}
              onPress={() => onPick(leg)}
            />
          );
        })}
      </Card>
    </Section>
  );
}

function ShipForm({ master }: { master: Master }): ReactNode {
  const shift = useShift();
  const { sites } = useWorkView().profile;
  const { toast } = usePrompts();
  const { form, submit, busy, fault } = useEntry(BLANK_LEG, async ({ haulier, ...leg }) => {
    const nextCarrier = (leg.nextCarrier === "other" && haulier.trim()) || leg.nextCarrier;
    const destination = leg.destinationSiteId ? "" : leg.destination;
    const shipped = await shipNext(shift, master.id, { ...leg, nextCarrier, destination });
    router.dismissTo(`/dock/masters/${master.id}`);
    printPaper(shift, shipped, "label").catch(() =>
      toast("The master has shipped, but its label did not print. Tap Print label.", "bad"),
    );
  });
  const chosen = useWatch({ control: form.control });
  const otherSites = sites.filter(({ id }) => id !== master.siteId);

  function repeat({ nextCarrier, destination }: PastLeg): void {
    const known = Object.hasOwn(CARRIER_NAMES, nextCarrier);
    const carrier = known ? { nextCarrier } : { nextCarrier: "other", haulier: nextCarrier };
    form.reset(
      { ...form.getValues(), ...(!chosen.nextCarrier && carrier), destination },
      { keepDefaultValues: true },
    );
  }

  return (
    <Screen
      gloved
      title="Ship next"
      fault={fault}
      footer={
        <Button icon="print-outline" label="Ship and print label" busy={busy} onPress={submit} />
      }
    >
      <Card flush>
        <MasterRow master={master} onPress={undefined} />
      </Card>
      <Notice tone="info" message="Once it ships, its cartons and its label cannot be changed." />
      <ChoiceField form={form} name="nextCarrier" label="Carrier" options={CARRIERS} />
      {chosen.nextCarrier === "other" && (
        <Field
          form={form}
          name="haulier"
          label="Carrier's name"
          placeholder="Optional"
          maxLength={60}
        />
      )}
      {otherSites.length > 0 && (
        <ChoiceField
          form={form}
          name="destinationSiteId"
          label="Going to"
          options={[
            { value: "", label: "An address" },
            ...otherSites.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      {!chosen.destinationSiteId && (
        <Field
          form={form}
          name="destination"
          label="Destination"
          placeholder="Name and address"
          autoCorrect={false}
          autoCapitalize="words"
          multiline
        />
      )}
      {!chosen.destinationSiteId && !chosen.destination && <RecentAddresses onPick={repeat} />}
    </Screen>
  );
}

export function ShipScreen({ id }: { id: string }): ReactNode {
  const { master, error, reload } = useMaster(id, () => false);
  if (master) return <ShipForm master={master} />;
  return (
    <Screen gloved title="Ship next">
      <Awaiting error={error} retry={reload} />
    </Screen>
  );
}
