export * from "./snapshot";
export * from "./timeline";
