export * from "./inputs";
export * from "./messages";
export * from "./notices";
export * from "./order";
export * from "./pickup";
export * from "./rules";
export * from "./search";
export * from "./sms";
