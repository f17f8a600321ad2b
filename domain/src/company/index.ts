export * from "./access";
export * from "./records";
export * from "./administration";
