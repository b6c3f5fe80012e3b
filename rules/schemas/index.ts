// What the server sends to a resident.
export * from "./account";
export * from "./pass";
export * from "./problem";
