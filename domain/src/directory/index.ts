export * from "./employee";
export * from "./location";
