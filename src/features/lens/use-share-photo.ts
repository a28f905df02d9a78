import { showErrorToast } from "@/lib/error-message";
import { useServices } from "@/platform/services";

/** Returns a function that shares a file or data URI. The share sheet takes only a file. */
export function useSharePhoto(): (uri: string) => void {
  const { photos, sharing } = useServices();
  return (uri) => {
    photos
      .preparePhoto(uri)
      .then((photo) => sharing.shareFile(photo.uri, "image/jpeg"))
      .catch(showErrorToast);
  };
}
