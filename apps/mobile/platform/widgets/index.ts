import type { ClockService } from "@/services/clock";
import type { WidgetService } from "@/services/widgets";

/** A browser has no home screen. */
export const createWidgetService: (clock: ClockService) => WidgetService | null = () => null;
