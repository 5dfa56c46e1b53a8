export {
  blockDates,
  blockedRanges,
  blockedRangeSchema,
  unblockDates,
  type BlockedRange,
  type BlockedRangeDraft,
} from "./blocked-dates";
export * from "./onboarding";
export * from "./week";
export {
  crossesMidnight,
  OverlapError,
  removeWindows,
  saveWindows,
  windowDraftSchema,
  type WindowDraft,
} from "./window-edits";
export * from "./zone-offer";
