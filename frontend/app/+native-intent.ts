/** `hostedSignIn` and `useSignInLinks` handle the first, and the console needs a browser. */
const IGNORED_LINKS = /auth\/callback|\/console\b/;

/** Decides where a deep link navigates. Null stays on the current screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!IGNORED_LINKS.test(path)) return path;
  return initial ? "/" : null;
}
