import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";

export type Log = Logger;

export function rootCause(error: unknown): NodeJS.ErrnoException {
  if (error instanceof AggregateError) return rootCause(error.errors[0]);
  const failure = error as NodeJS.ErrnoException;
  return failure.cause ? rootCause(failure.cause) : failure;
}

/** A query's error quotes its parameters, and its cause has the row, so only these parts are kept. */
function safeParts(error: unknown): object {
  const { name, code, message, stack } = rootCause(error);
  return { name, code, message, stack };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: safeParts } }, destination);
}
