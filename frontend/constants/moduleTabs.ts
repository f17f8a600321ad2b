import type { Module } from "@handtrail/domain";
import type { IconName } from "../src/components/Icon";

export const MODULE_TABS: Record<Module, { route: string; icon: IconName }> = {
  internal_ops: { route: "internal-ops", icon: "mail-outline" },
  click_collect: { route: "click-collect", icon: "bag-handle-outline" },
  crossdock: { route: "crossdock", icon: "layers-outline" },
};
