import { loadCountries, loadHolidays } from ".";

const holidaysOf = (holidayCountry: string, holidayRegion: string | null = null) =>
  loadHolidays({ skipHolidays: true, holidayCountry, holidayRegion });

test("Bavaria is not Berlin", async () => {
  const [bavaria, berlin] = [await holidaysOf("DEU", "BY"), await holidaysOf("DEU", "BE")];
  expect([bavaria.get("2027-01-06"), berlin.get("2027-01-06")]).toEqual(["Epiphany", undefined]);
  expect([bavaria.has("2027-03-08"), berlin.has("2027-03-08")]).toEqual([false, true]);
  expect(berlin.get("2037-12-25")).toBe("Christmas Day");
});

test("a state may go without one of its country's holidays", async () => {
  const easterMonday = "2027-03-29";
  expect((await holidaysOf("GBR")).has(easterMonday)).toBe(true);
  expect((await holidaysOf("GBR", "SCT")).has(easterMonday)).toBe(false);
});

test("a holiday of several days covers each of them", async () => {
  const holidays = await holidaysOf("RUS");
  expect([2, 3, 4, 5, 6].every((day) => holidays.has(`2027-01-0${day}`))).toBe(true);
});

test("no holidays count while the switch is off", async () => {
  const off = { skipHolidays: false, holidayCountry: "DEU", holidayRegion: null };
  expect((await loadHolidays(off)).size).toBe(0);
});

test("every listed country has holidays for the next ten years", async () => {
  const countries = await loadCountries();
  expect(countries.length).toBeGreaterThan(200);
  for (const { code } of countries) {
    const years = new Set([...(await holidaysOf(code)).keys()].map((date) => date.slice(0, 4)));
    expect([code, years.has("2027"), years.has("2037")]).toEqual([code, true, true]);
  }
});
