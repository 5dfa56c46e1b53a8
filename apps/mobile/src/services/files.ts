import type { TextFile } from "@hourfern/core/text";

export interface FileService {
  /** Opens the share sheet on a phone, and downloads in the browser. */
  share(file: TextFile & { mimeType: string }): Promise<void>;
  /** Null when the user cancels. A file over the limit is refused, unread, with an `InputError`. */
  pick(limit: { maxBytes: number }): Promise<TextFile | null>;
}
