import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library/legacy";

export interface PhotoLibrary {
  /** Adds the file at `uri` to the user's photos, asking for permission to do only that. */
  saveImage(uri: string): Promise<"saved" | "denied">;
}

export const devicePhotoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return "denied";
    await saveToLibraryAsync(uri);
    return "saved";
  },
};
