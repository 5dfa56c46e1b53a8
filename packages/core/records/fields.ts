import { z } from "zod";

import { toInstant } from "../time";
import { CONTEXTS } from "./enums";

export const contextField = z.enum(CONTEXTS, "Context must be work or private");

export function idField(name: string): z.ZodGUID {
  return z.guid(`${name} must be a UUID`);
}

const CANONICAL_INSTANT_LENGTH = "2027-01-11T09:00:00.000Z".length;

/** Most values are canonical already, and formatting them again would dominate a record's parse. */
function normalizeInstant(dateTime: string): string {
  const isCanonical = dateTime.length === CANONICAL_INSTANT_LENGTH && dateTime.endsWith("Z");
  return isCanonical ? dateTime : toInstant(Date.parse(dateTime));
}

/** Accepts any offset and keeps UTC, so that stored instants compare as text. */
export function instantField(name: string): z.ZodISODateTime {
  const error = `${name} must be a date and time such as 2027-01-11T09:00:00Z`;
  return z.iso
    .datetime({ offset: true, abort: true, error })
    .overwrite(normalizeInstant)
    .refine((text) => /^\d{4}-/.test(text), error);
}

export function dateField(name: string): z.ZodISODate {
  return z.iso.date(`${name} must be a date such as 2027-01-11`);
}

export function wallTimeField(name: string): z.ZodString {
  const error = `${name} must be a time such as 09:00`;
  return z.string(error).regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, { error, abort: true });
}

export function wholeNumberField(name: string, min: number, max: number): z.ZodInt {
  const error = `${name} must be a whole number from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
}

export function textField(name: string, max: number): z.ZodString {
  return z.string(`${name} must be text`).max(max, `${name} must be at most ${max} characters`);
}

export const MAX_TITLE_LENGTH = 120;

export const titleField = z
  .string("Title is required")
  .trim()
  .min(1, "Title is required")
  .max(MAX_TITLE_LENGTH, `Title must be at most ${MAX_TITLE_LENGTH} characters`);

/** `userId` is null until the record joins an account. */
export const ownedFields = {
  userId: textField("userId", 64).nullable().default(null),
  updatedAt: instantField("updatedAt"),
};

export const listedFields = {
  id: idField("id"),
  ...ownedFields,
  deleted: z.boolean("deleted must be true or false").default(false),
};
