/** A part of the store whose methods answer at once, which is what makes each of them atomic. */
export type Immediate<Part> = {
  [Name in keyof Part]: Part[Name] extends (...args: infer Args) => Promise<infer Result>
    ? (...args: Args) => Result
    : never;
};

type Method = (...args: unknown[]) => unknown;

export function withPromises<Part>(part: Immediate<Part>): Part {
  const methods = Object.entries(part as Record<string, Method>).map(([name, method]) => [
    name,
    (...args: unknown[]) => Promise.resolve(method(...args)),
  ]);
  return Object.fromEntries(methods) as Part;
}
