import type { RecordKey } from "@hourfern/core/records";
import { toInstant } from "@hourfern/core/time";
import { isNotNull } from "drizzle-orm";
import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

/** A timestamp that the code sees as epoch milliseconds. */
const instant = customType<{ data: number; driverData: string }>({
  dataType: () => "timestamp with time zone",
  toDriver: toInstant,
  fromDriver: Date.parse,
});

export const accounts = pgTable("accounts", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  passwordHash: text("password_hash"),
  feedHash: text("feed_hash").unique(),
  changedAt: bigint("changed_at", { mode: "number" }).notNull().default(0),
  recordCount: integer("record_count").notNull().default(0),
  byteCount: integer("byte_count").notNull().default(0),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid("id").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    tokenHash: text("token_hash").notNull().unique(),
    deviceName: text("device_name").notNull(),
    method: text("method", { enum: ["code", "password"] }).notNull(),
    createdAt: instant("created_at").notNull(),
    lastUsedAt: instant("last_used_at").notNull(),
  },
  (table) => [index("sessions_by_user").on(table.userId)],
);

export const records = pgTable(
  "records",
  {
    userId: uuid("user_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    key: text("key").$type<RecordKey>().notNull(),
    // Text, since jsonb refuses a NUL character or half an emoji in a task's title.
    json: text("json").notNull(),
    changedAt: bigint("changed_at", { mode: "number" }).notNull(),
    sessionId: uuid("session_id"),
    overtakenHash: text("overtaken_hash"),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index("records_by_change").on(table.userId, table.changedAt),
    index("records_by_session").on(table.sessionId).where(isNotNull(table.sessionId)),
  ],
);

export const signInCodes = pgTable("sign_in_codes", {
  email: text("email").primaryKey(),
  codeHash: text("code_hash").notNull(),
  triesLeft: integer("tries_left").notNull(),
  expiresAt: instant("expires_at").notNull(),
});

export const counters = pgTable("throttle_counters", {
  key: text("key").primaryKey(),
  count: integer("count").notNull(),
  expiresAt: instant("expires_at").notNull(),
});
