import { CARRIER_NAMES, carrierName } from "@handtrail/domain";
import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { type Option, optionsOf } from "../Chips";
import { ChoiceField, Field, FieldRow } from "../Field";

export interface Measures {
  carrier: string;
  weightKg: string;
  pieces: string;
  note: string;
}

/** The carriers that we know, and the present one if it is not among them. */
export function carrierOptions(present = "other"): Option<string>[] {
  return optionsOf<string>({ ...CARRIER_NAMES, [present]: carrierName(present) });
}

export function MeasureFields({ form }: { form: UseFormReturn<Measures> }): ReactNode {
  return (
    <>
      <ChoiceField
        form={form}
        name="carrier"
        label="Carrier"
        options={carrierOptions(form.formState.defaultValues?.carrier)}
      />
      <FieldRow>
        <Field
          form={form}
          name="weightKg"
          label="Weight in kg"
          placeholder="Optional"
          inputMode="decimal"
        />
        <Field form={form} name="pieces" label="Pieces" inputMode="numeric" selectTextOnFocus />
      </FieldRow>
      <Field form={form} name="note" label="Note" placeholder="Optional" multiline />
    </>
  );
}
