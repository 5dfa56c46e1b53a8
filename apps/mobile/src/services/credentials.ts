/** Holds the one secret that proves a sign-in. Any call may fail or hang on a locked phone. */
export interface CredentialStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  remove(): Promise<void>;
}
