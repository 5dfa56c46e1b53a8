export interface ClockService {
  /** Epoch milliseconds. */
  now(): number;
  /** The device's IANA zone. Plans follow the zone in Settings, which starts as this one. */
  deviceZone(): string;
  /** Runs once after the delay. Gives the function that cancels it. */
  after(delayMs: number, run: () => void): () => void;
}
