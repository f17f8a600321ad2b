/** The sign-in screen is waiting for its deep link, so the router must not navigate on it too. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes("auth/callback")) return path;
  return initial ? "/" : null;
}
