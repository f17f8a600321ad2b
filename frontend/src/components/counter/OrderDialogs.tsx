import type { ReactNode } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { type Entry, useEntry } from "../../hooks/useEntry";
import { useShift } from "../../store/shift";
import { ChoiceField, Field } from "../Field";
import { FormDialog } from "../FormDialog";
import { CustomerFields, type CustomerValues } from "./CustomerFields";
import type { OrderProps } from "./onOrder";

export interface OrderDialogProps extends OrderProps {
  onClose(): void;
}

const CHANGES = {
  "order.edited": "Editing a customer",
  "order.returned": "Returning an order",
  "order.parcel_removed": "Removing a parcel",
};

function useOrderChange<Values extends FieldValues>(
  type: keyof typeof CHANGES,
  { order, onClose }: OrderDialogProps,
  defaults: Values & DefaultValues<Values>,
): Entry<Values> {
  const shift = useShift();
  return useEntry<Values>(defaults, async (values) => {
    await shift.perform(CHANGES[type], { type, recordId: order.id, values });
    onClose();
  });
}

export function CorrectCustomerDialog(props: OrderDialogProps): ReactNode {
  const { customerName, customerEmail, customerPhone, noticeId } = props.order;
  const entry = useOrderChange<CustomerValues>("order.edited", props, {
    customerName,
    customerEmail: customerEmail ?? "",
    customerPhone: customerPhone ?? "",
  });
  return (
    <FormDialog title="Edit customer" entry={entry} onClose={props.onClose}>
      {!!noticeId && (
        <Text style={font.line}>
          A change of email or phone ends the codes that were sent. Notify again afterwards.
        </Text>
      )}
      <CustomerFields entry={entry} />
    </FormDialog>
  );
}

export function ReturnOrderDialog(props: OrderDialogProps): ReactNode {
  const entry = useOrderChange("order.returned", props, { note: "" });
  return (
    <FormDialog
      title="Return this order"
      confirm="Return order"
      danger
      entry={entry}
      onClose={props.onClose}
    >
      <Text style={font.line}>
        Its codes stop working and its bins are freed. This cannot be undone.
      </Text>
      <Field
        form={entry.form}
        name="note"
        label="Reason"
        placeholder="Not collected, cancelled…"
        multiline
        autoFocus
      />
    </FormDialog>
  );
}

export function RemoveParcelDialog(props: OrderDialogProps): ReactNode {
  const options = props.file.parcels.map(({ id, trackingNo }) => ({
    value: id,
    label: trackingNo,
  }));
  const entry = useOrderChange("order.parcel_removed", props, { packageId: options.at(-1)?.value });
  return (
    <FormDialog
      title="Remove a parcel"
      confirm="Remove"
      danger
      entry={entry}
      onClose={props.onClose}
    >
      <Text style={font.line}>
        For one that was added by mistake. It closes as a mis-scan, and its label can be scanned
        again.
      </Text>
      <ChoiceField form={entry.form} name="packageId" label="Parcel" options={options} />
    </FormDialog>
  );
}
