import { clockTime } from "../../lib/times";
import { useProfile } from "../../store/shift";

/** Words an instant in the company's time zone. */
export function useWhen(): (at: string | number) => string {
  const { timezone } = useProfile().company;
  return (at) => clockTime(at, timezone);
}
