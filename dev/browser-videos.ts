import { deviceVideos, type Videos } from "@/platform/videos";

function waitForEvent(video: HTMLVideoElement, name: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(name, resolve, { once: true });
    video.addEventListener("error", reject, { once: true });
  });
}

async function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement("video"), { src: uri, muted: true });
  await waitForEvent(video, "loadeddata");
  return video;
}

/** expo-video-thumbnails has no browser implementation. */
export const browserVideos: Videos = {
  async pickVideo() {
    const picked = await deviceVideos.pickVideo();
    return picked && { ...picked, durationMs: (await loadVideo(picked.uri)).duration * 1000 };
  },
  async extractFrame(uri, timeMs) {
    const video = await loadVideo(uri);
    video.currentTime = timeMs / 1000;
    await waitForEvent(video, "seeked");
    const size = { width: video.videoWidth, height: video.videoHeight };
    const canvas = Object.assign(document.createElement("canvas"), size);
    canvas.getContext("2d")?.drawImage(video, 0, 0);
    return canvas.toDataURL("image/jpeg");
  },
};
