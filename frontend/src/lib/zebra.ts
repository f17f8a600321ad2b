import { Platform } from "react-native";

/** A Zebra handheld has a built-in imager, whose DataWedge service types into the focused input. */
export function isZebraHandheld(): boolean {
  return Platform.OS === "android" && /^zebra/i.test(Platform.constants.Manufacturer);
}
