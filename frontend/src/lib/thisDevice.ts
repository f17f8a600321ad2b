import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { Device } from "../services/device";
import { openFolder } from "./folder";
import { vault, watchKeys } from "./host";

export const thisDevice: Device = {
  keyValues: AsyncStorage,
  watchKeys,
  folder: openFolder,
  vault,
  newId: randomUUID,
  now: () => Date.now(),
  later(delay, work) {
    const timer = setTimeout(work, delay);
    return () => clearTimeout(timer);
  },
};
