import { Asset } from "expo-asset";

/** Returns the URL of a bundled image, as in `getImageUrl(require("../sites/images/tent.jpg"))`. */
export function getImageUrl(assetModule: number): string {
  return Asset.fromModule(assetModule).uri;
}
