import { at, BERLIN, MONDAY_10 } from "@test/support/builders";

import { readList } from ".";

const read = (text: string) =>
  readList(text, { now: at(MONDAY_10), zone: BERLIN, dateOrder: "dmy" });

test.each(["- ", "* ", "• ", "  – ", "1. ", "12) ", "a) ", "[ ] ", "- [ ] ", "☐ ", "\t", "\ufeff"])(
  "the marker %j is not part of the title",
  (marker) => {
    expect(read(`${marker}Call the bank 15m`)).toMatchObject([
      { draft: { title: "Call the bank", durationMin: 15 }, doubt: null, error: null },
    ]);
  },
);

test("a line that starts with a number or a date keeps it", () => {
  const [chairs, rent, run] = read("3 chairs to glue\n15.3. pay rent\n1.5h run");
  expect(chairs?.draft.title).toBe("3 chairs to glue");
  expect(rent?.draft.deadline).toBe("2027-03-15T22:59:00.000Z");
  expect(run?.draft.durationMin).toBe(90);
});

test("any line end parts tasks, and empty lines and rules are passed over", () => {
  const items = read("One\r\n\r\n---\rTwo\n- [ ]\nThree");
  expect(items.map(({ line, draft }) => [line, draft.title])).toEqual([
    [1, "One"],
    [4, "Two"],
    [6, "Three"],
  ]);
});

test("ticked lines and headings are doubted, and an impossible line names its fault", () => {
  expect(read("Errands:\n- [x] Post office\nPaint the house 12h")).toMatchObject([
    { doubt: "heading" },
    { doubt: "done", draft: { title: "Post office" } },
    { error: "Duration must be between 5 and 480 minutes" },
  ]);
});

test("a list past the limit is refused", () => {
  expect(() => read("Task\n".repeat(501))).toThrow("the limit is 500");
});
