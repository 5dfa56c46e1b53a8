export * from "./account";
export * from "./calls";
export * from "./errors";
export * from "./read-change";
export * from "./sign-in";
export * from "./sync";
