import type { FileService } from "@/services/files";

import { filePicker } from "./pick-file";

// Safari reads the address some time after the click.
const REVOKE_AFTER_MS = 60_000;

export const files: FileService = {
  share({ name, text, mimeType }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_AFTER_MS);
    return Promise.resolve();
  },
  pick: filePicker(({ file }) => new Response(file).text()),
};
