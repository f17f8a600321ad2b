import { useWindowDimensions } from "react-native";

export const SIDEBAR_WIDTH = 260;
const SIDEBAR_FROM = 900;
const COLUMNS_FROM = 740;

/** What the window has room for: the sidebar beside a page, and a table's columns side by side. */
export function useRoom(): { sidebar: boolean; columns: boolean } {
  const { width } = useWindowDimensions();
  const sidebar = width >= SIDEBAR_FROM;
  return { sidebar, columns: width - (sidebar ? SIDEBAR_WIDTH : 0) >= COLUMNS_FROM };
}
