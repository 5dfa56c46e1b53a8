import { createHash, randomBytes, randomInt } from "node:crypto";

import { CODE_LENGTH } from "@hourfern/core/contracts";
import { hash, verify } from "@node-rs/argon2";

/** 19 MiB and two passes. The library's default variant is argon2id. */
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

/** A hash to look a value up by. It protects only what is too random to guess, such as a token. */
export function digest(value: string): string {
  return createHash("sha256").update(value).digest("base64url");
}

/** For codes and passwords. Keyboards spell "é" in two ways, which count as one. */
export function slowHash(secret: string): Promise<string> {
  return hash(secret.normalize("NFKC"), ARGON2_COST);
}

export function matchesSlowHash(secret: string, hashed: string): Promise<boolean> {
  return verify(hashed, secret.normalize("NFKC"));
}
