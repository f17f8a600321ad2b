import { Refusal } from "@handtrail/domain";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import { useLeaveGuard } from "./useLeaveGuard";
import { explain, useTask } from "./useTask";

export interface Entry<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit(): Promise<void>;
  busy: boolean;
  /** A failure that belongs to no field. */
  fault: string | undefined;
}

/**
 * A form and its save. The rules are the domain's: `save` throws a refusal, from this phone or the
 * server, and each message lands beside its field. What was typed stays, and leaving asks first.
 */
export function useEntry<Values extends FieldValues>(
  defaultValues: Values & DefaultValues<Values>,
  save: (values: Values) => Promise<void>,
): Entry<Values> {
  const form = useForm<Values>({ defaultValues });
  const [fault, setFault] = useState<string>();
  const saved = useRef(false);
  const isField = (name: string): name is Path<Values> => name in defaultValues;
  useLeaveGuard(form.formState.isDirty, () => saved.current);

  const { run, busy } = useTask(
    async () => {
      setFault(undefined);
      form.clearErrors();
      // Set first, since a save ends by leaving the screen.
      saved.current = true;
      await form.handleSubmit(save)();
    },
    (error) => {
      saved.current = false;
      const details = Object.entries((error instanceof Refusal && error.problem.details) || {});
      const placed = details.flatMap(([name, message]) =>
        isField(name) ? [{ name, message: String(message) }] : [],
      );
      placed.forEach(({ name, message }, index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
      if (placed.length === 0) setFault(explain(error));
    },
  );
  return { form, submit: run, busy, fault };
}
