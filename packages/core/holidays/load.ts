import type { Settings } from "../records";
import type { IsoDate } from "../time";
import type { Country } from "./holiday-file";

type Choice = Pick<Settings, "skipHolidays" | "holidayCountry" | "holidayRegion">;

/** The holidays that these settings take off, by date. Only the chosen country's file is loaded. */
export async function loadHolidays(choice: Choice): Promise<Map<IsoDate, string>> {
  if (!choice.skipHolidays || choice.holidayCountry === null) return new Map();
  const { HOLIDAY_FILES } = await import("./data/generated");
  const file = (await HOLIDAY_FILES[choice.holidayCountry]?.())?.default;
  const region = file?.regions[choice.holidayRegion ?? ""];
  const holidays = [...Object.values(file?.years ?? {}), ...Object.values(region?.years ?? {})]
    .flat()
    .filter(({ date }) => !region?.without.includes(date));
  return new Map(holidays.map(({ date, label }) => [date, label]));
}

/** Every country that has a file, by name, with the states whose holidays differ. */
export async function loadCountries(): Promise<Country[]> {
  return (await import("./data/countries.json")).default;
}
