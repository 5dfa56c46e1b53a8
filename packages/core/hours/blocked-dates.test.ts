import { momentAt, MONDAY_10, newId, recordsOf } from "@test/support/builders";

import { live, withChanges, type Change, type Edit, type Records } from "../records";
import { blockDates, blockedRanges, unblockDates } from "./blocked-dates";

const TODAY = "2027-01-11";
const SKI_WEEK = { first: "2027-02-08", last: "2027-02-12", label: "Ski week" };

function after(records: Records, ...edits: Edit[]): Records {
  return edits.reduce((now, edit) => withChanges(now, edit(now, momentAt(MONDAY_10))), records);
}

const skiing = after(recordsOf(), blockDates(SKI_WEEK));
const skiIds = [...skiing.blockedDate.keys()];

test("a range blocks each of its dates, and is listed as one", () => {
  expect(live(skiing.blockedDate).map(({ date, reason }) => `${date.slice(8)} ${reason}`)).toEqual([
    "08 manual",
    "09 manual",
    "10 manual",
    "11 manual",
    "12 manual",
  ]);
  expect(blockedRanges(skiing, TODAY)).toEqual([{ ...SKI_WEEK, ids: skiIds }]);
});

test("a date that is blocked again gets the new label, not a second record", () => {
  const records = after(
    skiing,
    blockDates({ first: "2027-02-12", last: "2027-02-13", label: " Travel " }),
  );
  expect(records.blockedDate.size).toBe(6);
  expect(blockedRanges(records, TODAY)).toMatchObject([
    { ...SKI_WEEK, last: "2027-02-11" },
    { first: "2027-02-12", last: "2027-02-13", label: "Travel" },
  ]);
});

test("moving a range frees the dates that it leaves", () => {
  const moved = { ...SKI_WEEK, first: "2027-02-11", last: "2027-02-15" };
  expect(blockedRanges(after(skiing, blockDates(moved, skiIds)), TODAY)).toMatchObject([moved]);
});

test("a range that two devices blocked is listed once and removed whole", () => {
  const copies = live(skiing.blockedDate).map((record): Change => ({
    kind: "blockedDate",
    record: { ...record, id: newId() },
  }));
  const merged = withChanges(skiing, copies);
  const ranges = blockedRanges(merged, TODAY);
  expect(ranges).toMatchObject([SKI_WEEK]);
  expect(live(after(merged, ...ranges.map(({ ids }) => unblockDates(ids))).blockedDate)).toEqual(
    [],
  );
});

test("a range is listed until its last day is over", () => {
  expect(blockedRanges(skiing, "2027-02-12")).toMatchObject([SKI_WEEK]);
  expect(blockedRanges(skiing, "2027-02-13")).toEqual([]);
});

test.each([
  [{ last: "2027-02-07" }, "Last day must not be before the first"],
  [{ last: "2072-02-12" }, "Last day must be within a year of the first"],
  [{ first: "2027-01-04", last: "2027-01-10" }, "Last day must not be in the past"],
  [{ first: "2027-02-30" }, "First day must be a date such as 2027-01-11"],
])("a range with %j is refused", (fields, message) => {
  expect(() => after(recordsOf(), blockDates({ ...SKI_WEEK, ...fields }))).toThrow(message);
});
