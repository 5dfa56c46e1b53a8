import { z } from "zod";

import { InputError, KINDS, parseInput, RECORD_SCHEMAS, type Change } from "../records";

type Fields = Record<string, unknown>;

const SAMPLE_LENGTH = 20;
const SAMPLE_DEPTH = 6;

const isObject = (value: unknown): value is Fields => typeof value === "object" && value !== null;

const opSchema = z.object(
  {
    kind: z.enum(KINDS, `kind must be one of ${KINDS.join(", ")}`),
    record: z.custom<Fields>(isObject, "record must be an object"),
  },
  "An op must be an object with a kind and a record",
);

function withShortLists(value: unknown, depth = SAMPLE_DEPTH): unknown {
  if (!isObject(value) || depth === 0) return value;
  const shorten = (inner: unknown): unknown => withShortLists(inner, depth - 1);
  if (Array.isArray(value)) return value.slice(0, SAMPLE_LENGTH).map(shorten);
  return Object.fromEntries(Object.entries(value).map(([name, inner]) => [name, shorten(inner)]));
}

/** Parsing collects every fault, which for a long list of them takes seconds and gigabytes. */
function throwFirstFault(schema: z.ZodObject, record: Fields): never {
  const sample = parseInput(schema, withShortLists(record));
  const field = Object.keys(schema.shape).find(
    (name) => !schema.validate({ ...sample, [name]: record[name] }),
  );
  throw new InputError(`${field} has too many entries, or a malformed one`, field);
}

/** Checks one `{kind, record}` from the wire, or throws an `InputError` that names its fault. */
export function readChange(op: unknown): Change {
  const { kind, record } = parseInput(opSchema, op);
  const schema: z.ZodObject = RECORD_SCHEMAS[kind];
  if (!schema.validate(record)) throwFirstFault(schema, record);
  return { kind, record: parseInput(schema, record) } as Change;
}
