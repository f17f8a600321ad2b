import type { ComponentProps, ReactNode } from "react";
import { IconButton } from "./Button";
import { TextBox } from "./Field";

type SearchBoxProps = ComponentProps<typeof TextBox> & {
  value: string;
  onChangeText(text: string): void;
};

export function SearchBox({ end, ...box }: SearchBoxProps): ReactNode {
  const clear = (
    <IconButton icon="close-outline" label="Clear search" onPress={() => box.onChangeText("")} />
  );
  return (
    <TextBox
      hideLabel
      placeholder={box.label}
      autoCapitalize="none"
      enterKeyHint="search"
      end={box.value ? clear : end}
      {...box}
    />
  );
}
