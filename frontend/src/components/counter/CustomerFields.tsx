import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { Entry } from "../../hooks/useEntry";
import { Field } from "../Field";
import { useScannableField } from "../scan/useScannableField";

export type CustomerValues = Record<"customerName" | "customerEmail" | "customerPhone", string>;

export function CustomerFields({
  entry: { form, submit },
  autoFocus,
  onScan,
}: {
  entry: Entry<CustomerValues>;
  autoFocus?: boolean;
  /** Receives a barcode that a hardware scanner typed into the name field. */
  onScan?(raw: string): unknown;
}): ReactNode {
  const { value, onChange } = useController({ control: form.control, name: "customerName" }).field;
  const nameInputProps = useScannableField({
    value,
    onChangeText: onChange,
    onScan,
    onEnter: () => form.setFocus("customerEmail"),
  });
  return (
    <>
      <Field
        form={form}
        name="customerName"
        label="Customer name"
        autoCapitalize="words"
        autoFocus={autoFocus}
        enterKeyHint="next"
        {...nameInputProps}
      />
      <Field
        form={form}
        name="customerEmail"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("customerPhone")}
      />
      <Field
        form={form}
        name="customerPhone"
        label="Phone"
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </>
  );
}
