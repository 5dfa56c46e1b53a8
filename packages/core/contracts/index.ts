export * from "./account";
export * from "./calls";
export * from "./errors";
export * from "./sign-in";
export * from "./sync";
