import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileExchange } from "./services";

export const deviceFiles: FileExchange = {
  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },

  async pickFile() {
    // Document providers mislabel JSON, so any type is accepted and the content is validated.
    const { assets } = await getDocumentAsync({ type: "*/*" });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
