export * from "./binRange";
export * from "./employee";
export * from "./employeeImport";
export * from "./location";
export * from "./serverAddress";
