export * from "./carriers";
export * from "./readScan";
export * from "./reading";
export { gs1CheckDigit } from "./checkDigits";
