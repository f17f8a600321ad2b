export * from "./bundle";
export * from "./erasure";
export * from "./personalDetails";
export * from "./replay";
export * from "./seal";
