import type { PhoneCalendarService } from "@/services/phone-calendars";

/** A browser has no calendars to read. It gets a phone's busy times through sync. */
export const phoneCalendars: PhoneCalendarService | null = null;
