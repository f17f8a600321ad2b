export * from "./inputs";
export * from "./order";
export * from "./rules";
