export * from "./batch";
export * from "./wire";
