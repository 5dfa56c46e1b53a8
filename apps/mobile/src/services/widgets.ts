import type { WidgetSnapshot, WidgetTick } from "@hourfern/core/widgets";

export interface WidgetService {
  /** Stores the snapshot where the home-screen widgets read it, and has them drawn again. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
  /** Present where a widget can't run the app's code, and keeps its ticks for the app to take. */
  ticks?: {
    waiting(): WidgetTick[];
    /** Marks this tick and all before it as taken. */
    markTaken(tick: WidgetTick): void;
  };
}
