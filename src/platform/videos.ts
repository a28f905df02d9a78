import { launchImageLibraryAsync } from "expo-image-picker";
import { getThumbnailAsync } from "expo-video-thumbnails";

export interface Video {
  uri: string;
  durationMs: number;
}

export interface Videos {
  /** Opens the system picker, which needs no permission. Resolves to null on cancellation. */
  pickVideo(): Promise<Video | null>;
  /** Returns the URI of an image file with the frame at `timeMs`. */
  extractFrame(uri: string, timeMs: number): Promise<string>;
}

export const deviceVideos: Videos = {
  async pickVideo() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "videos" });
    return assets?.[0] ? { uri: assets[0].uri, durationMs: assets[0].duration ?? 0 } : null;
  },
  async extractFrame(uri, timeMs) {
    const frame = await getThumbnailAsync(uri, { time: Math.round(timeMs), quality: 0.8 });
    return frame.uri;
  },
};
