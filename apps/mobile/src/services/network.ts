export interface NetworkService {
  /** Tells whether the device has a connection: soon after the call, and then on each change. */
  watch(listener: (connected: boolean) => void): () => void;
}
