import { type Module, moduleSchema } from "@handtrail/domain";
import type { IconName } from "../Icon";

const CONSOLE_HOME = "/console";

export interface MenuEntry {
  label: string;
  href: string;
  icon: IconName;
  /** It shows only where the company has one of these. */
  needs?: Module[];
}

interface MenuGroup {
  heading: string;
  entries: MenuEntry[];
}

const MENU: MenuGroup[] = [
  {
    heading: "Activity",
    entries: [
      { label: "Overview", href: CONSOLE_HOME, icon: "stats-chart-outline" },
      {
        label: "Packages",
        href: "/console/packages",
        icon: "cube-outline",
        needs: moduleSchema.options,
      },
      {
        label: "Orders",
        href: "/console/orders",
        icon: "bag-handle-outline",
        needs: ["click_collect"],
      },
      { label: "Masters", href: "/console/masters", icon: "layers-outline", needs: ["crossdock"] },
    ],
  },
  {
    heading: "People and places",
    entries: [
      { label: "Users", href: "/console/users", icon: "key-outline" },
      { label: "Employees", href: "/console/employees", icon: "people-outline" },
      { label: "Locations", href: "/console/locations", icon: "location-outline" },
      { label: "Sites", href: "/console/sites", icon: "business-outline" },
    ],
  },
  {
    heading: "System",
    entries: [
      { label: "Company", href: "/console/company", icon: "settings-outline" },
      { label: "Set up a phone", href: "/console/phones", icon: "qr-code-outline" },
      { label: "Custody", href: "/console/custody", icon: "shield-checkmark-outline" },
      { label: "Admin log", href: "/console/log", icon: "reader-outline" },
    ],
  },
];

export function menuFor(modules: Module[]): MenuGroup[] {
  return MENU.map(({ heading, entries }) => ({
    heading,
    entries: entries.filter(({ needs }) => !needs || needs.some((one) => modules.includes(one))),
  }));
}

/** A record's page counts as its list's. */
export function isAt(pathname: string, href: string): boolean {
  return pathname === href || (href !== CONSOLE_HOME && pathname.startsWith(`${href}/`));
}
