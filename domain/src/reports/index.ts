export * from "./overview";
export * from "./registers";
