export * from "./bundle";
export * from "./erasure";
export * from "./seal";
