export { isDeletion, shareable } from "./content";
export { holdsOtherAccount, joinPatch, leavePatch } from "./join";
export { compareVersions, replacesStored } from "./merge";
export { isUneventful, isVoid, pullPatch, replanCauseOf, type Pull } from "./pull";
export { hasUnsent, nextBatch, pushPatch, retryPatch, sendingPatch, type Push } from "./push";
export { changedFields } from "./rebase";
export { serverAddressField } from "./server-address";
export { pendingOps, refusedChanges } from "./waiting";
