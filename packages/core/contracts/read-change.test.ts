import { aTask, newId } from "@test/support/builders";

import { readChange } from ".";

const waitingFor = (afterTaskIds: unknown[]): unknown => ({
  kind: "task",
  record: { ...aTask(), afterTaskIds },
});
const ids = (length: number): string[] => Array.from({ length }, newId);

it("keeps a long list whole", () => {
  const afterTaskIds = ids(50);
  expect(readChange(waitingFor(afterTaskIds))).toMatchObject({ record: { afterTaskIds } });
});

it("names the list whose fault lies far down", () => {
  expect(() => readChange(waitingFor([...ids(40), "soon"]))).toThrow(/^afterTaskIds has/);
});

it("stops early in a long list of faults", () => {
  const readLast = jest.fn();
  const faults = Object.defineProperty(Array(10_000).fill(""), 9999, { get: readLast });
  expect(() => readChange(waitingFor(faults))).toThrow("A task to wait for must be a UUID");
  expect(readLast).not.toHaveBeenCalled();
});

it("refuses a deeply nested value by name", () => {
  const title: unknown = JSON.parse("[".repeat(50_000) + "]".repeat(50_000));
  expect(() => readChange({ kind: "task", record: { ...aTask(), title } })).toThrow(
    "Title is required",
  );
});
