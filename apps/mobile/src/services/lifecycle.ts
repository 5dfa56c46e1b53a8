/** Each call gives the function that stops its listener. */
export interface LifecycleService {
  /** The app has come back to the foreground. */
  onResume(listener: () => void): () => void;
  /** The app has gone to the background, or its tab is hidden. */
  onPause(listener: () => void): () => void;
}
