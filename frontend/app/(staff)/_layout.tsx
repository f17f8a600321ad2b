import { Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { STACK_OPTIONS } from "../../src/lib/navigation";
import { parkedNews } from "../../src/services/stepWords";
import { usePrompts } from "../../src/store/prompts";
import { useObserved, useSession } from "../../src/store/session";
import { ShiftProvider } from "../../src/store/shift";

// A screen opened from a link still has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export default function StaffLayout(): ReactNode {
  const { shift } = useObserved(useSession().state);
  const { toast } = usePrompts();
  useEffect(() => {
    const parked = shift?.dispatcher.justParked;
    return parked?.subscribe(() => toast(parkedNews(parked.get()), "warning"));
  }, [shift, toast]);
  if (!shift) return null;
  return (
    <ShiftProvider key={shift.profile.get().user.id} shift={shift}>
      <Stack screenOptions={STACK_OPTIONS} />
    </ShiftProvider>
  );
}
