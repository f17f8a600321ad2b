import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** A pressable that the space bar works too, as react-native-web does only for buttons. */
export function Checkable({
  onPress,
  ...props
}: PressableProps & { onPress(): unknown }): ReactNode {
  const keyboard = {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== " " || props.role === "button") return;
      event.preventDefault();
      onPress();
    },
  };
  return <Pressable {...props} {...keyboard} onPress={() => onPress()} />;
}
