export * from "./access";
export * from "./records";
