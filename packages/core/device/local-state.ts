import { DEFAULT_SYNC_META, type SyncMeta } from "./sync-meta";

/** What a device remembers for itself. None of it is synced or exported. */
export interface LocalState {
  sync: SyncMeta;
  /** The device zone for which a switch was last offered. */
  zoneOffered: string | null;
  askedForReminders: boolean;
  shortcutsOn: boolean;
  /** The id of this phone's DeviceEndpoint. */
  endpointId: string | null;
  /** The phone's calendars that count as busy: the phone's id for each, and our Calendar's id. */
  phoneCalendars: Record<string, string>;
  /** The titles of this phone's events by their times, which other devices see only as busy. */
  phoneEventTitles: Record<string, string>;
  sharesCalendarTitles: boolean;
}

const DEFAULT_LOCAL_STATE: LocalState = {
  sync: DEFAULT_SYNC_META,
  zoneOffered: null,
  askedForReminders: false,
  shortcutsOn: true,
  endpointId: null,
  phoneCalendars: {},
  phoneEventTitles: {},
  sharesCalendarTitles: false,
};

/** Gives each field that `stored` lacks its default. */
export function createLocalState(stored: Partial<LocalState> = {}): LocalState {
  return { ...DEFAULT_LOCAL_STATE, ...stored, sync: { ...DEFAULT_SYNC_META, ...stored.sync } };
}
