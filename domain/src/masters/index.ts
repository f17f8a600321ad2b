export * from "./inputs";
export * from "./label";
export { cartonsOn } from "./load";
export * from "./manifest";
export * from "./master";
export * from "./rules";
export * from "./search";
