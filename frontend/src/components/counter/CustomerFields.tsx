import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";
import type { Entry } from "../../hooks/useEntry";
import { Field } from "../Field";

export type CustomerValues = Record<"customerName" | "customerEmail" | "customerPhone", string>;

export function CustomerFields({
  entry: { form, submit },
  autoFocus,
}: {
  entry: Entry<CustomerValues>;
  autoFocus?: boolean;
}): ReactNode {
  const onTo = (
    next: keyof CustomerValues,
  ): Pick<TextInputProps, "enterKeyHint" | "submitBehavior" | "onSubmitEditing"> => ({
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(next),
  });
  return (
    <>
      <Field
        form={form}
        name="customerName"
        label="Customer name"
        autoCapitalize="words"
        autoFocus={autoFocus}
        {...onTo("customerEmail")}
      />
      <Field
        form={form}
        name="customerEmail"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        {...onTo("customerPhone")}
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
