import { runInThisContext } from "node:vm";

/** Runs the tests of the enclosing `describe` with Node's own time zone set to `zone`. */
export function runInProcessZone(zone: string): void {
  // Tests see a copy of `process`, and Node takes a new zone only from the real one.
  const { env } = runInThisContext("process") as NodeJS.Process;
  const before = env.TZ;
  beforeAll(() => {
    env.TZ = zone;
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
  });
  afterAll(() => {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  });
}
