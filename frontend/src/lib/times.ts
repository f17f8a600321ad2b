import moment from "moment";
import "moment-timezone";

/** "Today 14:05" or "3 Jan 2027, 09:30", in the company's time zone. */
export function clockTime(at: string | number, timezone: string): string {
  const full = "D MMM YYYY, HH:mm";
  return moment.tz(at, timezone).calendar(moment.tz(timezone), {
    sameDay: "[Today] HH:mm",
    lastDay: "[Yesterday] HH:mm",
    lastWeek: full,
    nextDay: full,
    nextWeek: full,
    sameElse: full,
  });
}

/** "3 hours ago", with no-break spaces so that it wraps as one unit. */
export function timeAgo(at: string | number): string {
  const relativeTime = moment().diff(at, "minutes") < 1 ? "just now" : moment(at).fromNow();
  return relativeTime.replaceAll(" ", "\u00A0");
}

/** Comparable with a record's times, as text. */
export function startOfToday(timezone: string): string {
  return moment.tz(timezone).startOf("day").toISOString();
}

export function greeting(timezone: string): string {
  const hour = moment.tz(timezone).hour();
  if (hour < 12) return "Good morning";
  return hour < 18 ? "Good afternoon" : "Good evening";
}
