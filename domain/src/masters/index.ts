export * from "./inputs";
export * from "./master";
export * from "./rules";
