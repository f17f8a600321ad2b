export * from "./batch";
export * from "./conflict";
export * from "./wire";
