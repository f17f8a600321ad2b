export * from "./ledger";
export * from "./table";
