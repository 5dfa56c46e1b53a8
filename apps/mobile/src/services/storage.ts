/** What a key must still hold for a write to go ahead. */
export interface WriteGuard {
  key: string;
  value: string | undefined;
}

export interface StorageService {
  /** The values of `keys`, or of every key. */
  read(keys?: readonly string[]): Promise<Map<string, string>>;
  /** Writes all entries or none; null removes a key. False means that the guard did not hold. */
  write(entries: ReadonlyMap<string, string | null>, guard: WriteGuard): Promise<boolean>;
  /** Tells when another browser tab has written. */
  onForeignWrite?(listener: () => void): void;
}
