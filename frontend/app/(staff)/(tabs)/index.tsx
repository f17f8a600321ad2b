import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { MODULE_TABS } from "../../../constants/moduleTabs";
import { useProfile } from "../../../src/store/shift";

export default function FirstTab(): ReactNode {
  const [module] = useProfile().modules;
  return <Redirect href={module ? `/${MODULE_TABS[module].route}` : "/settings"} />;
}
