import type { PictureRef } from "expo-camera";
import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

/** The long edge of every photo that leaves the device. At this size a JPEG is far below 10 MB. */
const MAX_PHOTO_EDGE = 2048;
const JPEG_QUALITY = 0.8;

/** An upright JPEG in the app's cache directory. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** A rectangle in fractions of the photo's width and height. */
export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PhotoOptions {
  maxEdge?: number;
  region?: Region;
}

/** A photo in a form that `FormData` can upload. */
export type PhotoFile = Blob | { uri: string; name: string; type: string };

export interface Photos {
  /** Opens the system picker, which needs no permission. Resolves to null on cancellation. */
  pickPhoto(): Promise<Photo | null>;
  /** Crops and resizes a file or data URI, and encodes it again without its metadata. */
  preparePhoto(uri: string, options?: PhotoOptions): Promise<Photo>;
  /** Returns the result of `preparePhoto` as the `imageBase64` of a request. */
  readBase64(uri: string, options?: PhotoOptions): Promise<string>;
  /** Opens a prepared photo for a multipart request. */
  openFile(uri: string): Promise<PhotoFile>;
}

/** Crops and resizes a URI or a picture in memory, and saves it as a JPEG. */
export async function renderPhoto(
  source: string | PictureRef,
  { maxEdge = MAX_PHOTO_EDGE, region }: PhotoOptions = {},
  base64 = false,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync();
  let { width, height } = original;
  original.release();
  if (region) {
    const origin = {
      originX: Math.floor(region.x * width),
      originY: Math.floor(region.y * height),
    };
    width = Math.max(1, Math.floor(region.width * width));
    height = Math.max(1, Math.floor(region.height * height));
    context.crop({ ...origin, width, height });
  }
  if (Math.max(width, height) > maxEdge) {
    context.resize(width >= height ? { width: maxEdge } : { height: maxEdge });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  image.release();
  context.release();
  return result;
}

export const devicePhotos: Photos = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets?.[0] ? renderPhoto(assets[0].uri) : null;
  },
  preparePhoto: (uri, options) => renderPhoto(uri, options),
  async readBase64(uri, options) {
    const { base64 } = await renderPhoto(uri, options, true);
    if (!base64) throw new Error(`the image manipulator returned no base64 for ${uri}`);
    return base64;
  },
  openFile: async (uri) => ({ uri, name: "photo.jpg", type: "image/jpeg" }),
};
