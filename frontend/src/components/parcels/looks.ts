import type { ParcelStatus, Tone } from "@handtrail/domain";
import type { IconName } from "../Icon";

export const STATUS_LOOKS: Record<ParcelStatus, { tone: Tone; icon: IconName }> = {
  received: { tone: "accent", icon: "cube-outline" },
  assigned: { tone: "info", icon: "person-outline" },
  in_transit: { tone: "info", icon: "cart-outline" },
  held: { tone: "warning", icon: "file-tray-full-outline" },
  attempted: { tone: "warning", icon: "repeat-outline" },
  delivered: { tone: "good", icon: "checkmark-done-outline" },
  desk_pickup: { tone: "brand", icon: "desktop-outline" },
  transferred_mailroom: { tone: "brand", icon: "swap-horizontal-outline" },
  shelved: { tone: "info", icon: "file-tray-stacked-outline" },
  notified: { tone: "brand", icon: "notifications-outline" },
  picked_up: { tone: "good", icon: "bag-check-outline" },
  returned: { tone: "neutral", icon: "return-up-back-outline" },
  consolidated: { tone: "info", icon: "layers-outline" },
  shipped: { tone: "good", icon: "paper-plane-outline" },
};
