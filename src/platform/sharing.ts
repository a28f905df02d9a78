import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export const deviceSharing: Sharing = {
  // expo-sharing accepts only a local file, so text and links use React Native's share sheet.
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
