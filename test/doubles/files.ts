import type { TextFile } from "@hourfern/core/text";

import type { FileService } from "@/services/files";

export interface RecordingFiles extends FileService {
  shared: TextFile[];
  /** What the user picks, one file each time. */
  toPick: TextFile[];
}

export function createRecordingFiles(): RecordingFiles {
  const shared: TextFile[] = [];
  const toPick: TextFile[] = [];
  return {
    shared,
    toPick,
    share: (file) => Promise.resolve(void shared.push(file)),
    pick: () => Promise.resolve(toPick.shift() ?? null),
  };
}
