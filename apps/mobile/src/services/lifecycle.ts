export interface LifecycleService {
  /** Tells when the app comes back to the foreground. Gives the function that stops it. */
  onResume(listener: () => void): () => void;
}
