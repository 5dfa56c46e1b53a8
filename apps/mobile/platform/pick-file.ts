import { InputError } from "@hourfern/core/records";
import { MEGABYTE } from "@hourfern/core/text";
import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";

import type { FileService } from "@/services/files";

/** The system's file picker, with the platform's way to read what was picked. */
export function filePicker(
  readText: (asset: DocumentPickerAsset) => Promise<string>,
): FileService["pick"] {
  return async ({ maxBytes }) => {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    if ((asset.size ?? 0) > maxBytes) {
      const limitMb = maxBytes / MEGABYTE;
      throw new InputError(`${asset.name} is too large. The limit is ${limitMb} MB.`);
    }
    return { name: asset.name, text: await readText(asset) };
  };
}
