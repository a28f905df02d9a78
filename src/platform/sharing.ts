import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Shares `text` as a file, which unlike a shared text has no size limit on Android. */
  shareTextFile(text: string, fileName: string, mimeType: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  // expo-sharing accepts only a local file, so text and links use React Native's share sheet.
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  // The receiving app may read the file after the sheet has closed, so it stays in the cache.
  async shareTextFile(text, fileName, mimeType) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
