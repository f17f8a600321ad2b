import { Picker } from "@react-native-picker/picker";
import { createContext, type ReactNode, type Ref, useContext, useState } from "react";
import { type FieldValues, type Path, useController, type UseFormReturn } from "react-hook-form";
import { StyleSheet, Text, TextInput, type TextInputProps, View } from "react-native";
import { corner, font, palette, space, tones } from "../../constants/tokens";
import { useLargeText } from "../hooks/useLargeText";
import { useTarget } from "../store/target";
import type { Option } from "./Chips";
import { CollapsiblePicker } from "./CollapsiblePicker";

interface FrameProps {
  label: string;
  /** For a search box, whose placeholder says it all. */
  hideLabel?: boolean;
  error?: string;
  /** Inside the box, at the right. */
  end?: ReactNode;
}

function Frame({
  label,
  hideLabel,
  error,
  end,
  focused,
  children,
}: FrameProps & { focused: boolean; children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text style={font.label} aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.faulty]}>
        {children}
        {end}
      </View>
      <FieldFault message={error} />
    </View>
  );
}

export function FieldFault({ message }: { message?: string }): ReactNode {
  return (
    !!message && (
      <Text role="alert" style={styles.fault}>
        {message}
      </Text>
    )
  );
}

type TextBoxProps = FrameProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextBox({ label, hideLabel, error, end, ...input }: TextBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const minHeight = useTarget();
  return (
    <Frame {...{ label, hideLabel, error, end, focused }}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondary}
        autoComplete="off"
        autoCorrect={!!input.multiline}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
        style={[styles.input, { minHeight }, input.multiline && styles.multiline, input.style]}
      />
    </Frame>
  );
}

interface ChoiceBoxProps<Value> extends FrameProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceBox<Value extends string>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceBoxProps<Value>): ReactNode {
  const [focused, setFocused] = useState(false);
  const minHeight = useTarget();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? "";
  const picker = (
    <Picker
      accessibilityLabel={frame.label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.input, { minHeight }, styles.picker]}
      itemStyle={styles.wheel}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  return (
    <Frame {...frame} focused={focused}>
      {process.env.EXPO_OS === "ios" ? (
        <CollapsiblePicker label={frame.label} selectedLabel={selectedLabel}>
          {picker}
        </CollapsiblePicker>
      ) : (
        picker
      )}
    </Frame>
  );
}

/** What Enter does in the one-line fields below it. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

/** Ties a control to one value of a `useEntry` form. */
export interface Bound<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: Path<Values>;
}

export function Field<Values extends FieldValues>({
  form,
  name,
  ...box
}: Bound<Values> & TextBoxProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextBox
      ref={ref}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={useContext(SubmitContext)}
      error={fieldState.error?.message}
      {...box}
    />
  );
}

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  ...box
}: Bound<Values> & Pick<ChoiceBoxProps<string>, "label" | "options">): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return <ChoiceBox value={value} onChange={onChange} error={fieldState.error?.message} {...box} />;
}

/** Short fields side by side, or stacked when the text is large. */
export function FieldRow({ children }: { children: ReactNode[] }): ReactNode {
  const isStacked = useLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {children.map((child, index) => (
        <View key={index} style={!isStacked && styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: corner.md,
    borderWidth: 1.5,
    borderColor: palette.rule,
    backgroundColor: palette.muted,
  },
  focused: { borderColor: palette.teal },
  faulty: { borderColor: tones.bad.text },
  input: {
    ...font.body,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: space.md,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 72, paddingVertical: space.md, textAlignVertical: "top" },
  picker: {
    // An HTML select does not inherit the font.
    fontFamily: "System",
    marginRight: space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 0,
    backgroundColor: "transparent",
  },
  wheel: { ...font.body, height: 120 },
  fault: { ...font.fact, fontWeight: "600", color: tones.bad.text },
  row: { flexDirection: "row", gap: space.md },
  stack: { gap: space.md },
  cell: { flex: 1 },
});
