export * from "./action";
export * from "./actor";
export * from "./decide";
export * from "./outcome";
export { refuseNumberReuse } from "./rule";
