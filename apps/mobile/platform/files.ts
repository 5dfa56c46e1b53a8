import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService } from "@/services/files";

import { filePicker } from "./pick-file";

export const files: FileService = {
  async share({ name, text, mimeType }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  pick: filePicker(({ uri }) => new File(uri).text()),
};
