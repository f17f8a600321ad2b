import { useEffect, useState } from "react";

/** Gives the focus back to what opened a dialog. react-native-web loses track if a field takes it first. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    function giveBack(): void {
      if (document.activeElement === document.body && opener instanceof HTMLElement) opener.focus();
    }
    return () => void setTimeout(giveBack);
  }, [opener]);
}
