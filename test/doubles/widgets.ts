import { EMPTY_SNAPSHOT, type WidgetSnapshot } from "@hourfern/core/widgets";

import type { WidgetService } from "@/services/widgets";

export interface RecordingWidgets extends WidgetService {
  snapshot: WidgetSnapshot;
}

export function createRecordingWidgets(): RecordingWidgets {
  const service: RecordingWidgets = {
    snapshot: EMPTY_SNAPSHOT,
    publish(snapshot) {
      service.snapshot = snapshot;
      return Promise.resolve();
    },
  };
  return service;
}
