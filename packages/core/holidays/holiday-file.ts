import type { IsoDate } from "../time";

export interface Holiday {
  date: IsoDate;
  label: string;
}

export type HolidaysByYear = Record<string, Holiday[]>;

/** One country's bundled file. */
export interface HolidayFile {
  /** ISO 3166 alpha-3. */
  country: string;
  years: HolidaysByYear;
  /** Where a state differs: its own holidays, and the country's that it doesn't keep. */
  regions: Record<string, { years: HolidaysByYear; without: IsoDate[] }>;
}

export interface Country {
  code: string;
  name: string;
  regions: { code: string; name: string }[];
}
