import type { WidgetService } from "@/services/widgets";

/** A browser has no home screen. */
export const widgets: WidgetService | null = null;
