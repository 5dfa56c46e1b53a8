import type { DateOrder } from "../date-order";

export interface CaptureContext {
  now: number;
  /** The Settings zone, in which every date and time is meant. */
  zone: string;
  /** How the device writes numeric dates. */
  dateOrder: DateOrder;
}
