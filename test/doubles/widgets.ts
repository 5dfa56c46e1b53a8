import { EMPTY_SNAPSHOT, type WidgetSnapshot } from "@hourfern/core/widgets";

import type { WidgetService } from "@/services/widgets";

export interface RecordingWidgets extends WidgetService {
  snapshot: WidgetSnapshot;
  writes: number;
}

export function createRecordingWidgets(): RecordingWidgets {
  const service: RecordingWidgets = {
    snapshot: EMPTY_SNAPSHOT,
    writes: 0,
    publish(snapshot) {
      service.snapshot = snapshot;
      service.writes += 1;
      return Promise.resolve();
    },
  };
  return service;
}
