import type { AxiosInstance } from "axios";

import type { AudioClip } from "@/platform/recorder";

/** Posts `audio` and the text fields of `request` as multipart form data. */
export async function postAudio<Response>(
  http: AxiosInstance,
  path: string,
  { audio, ...fields }: { audio: AudioClip },
  signal?: AbortSignal,
): Promise<Response> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  // React Native's FormData also takes a file reference, which the DOM types do not declare.
  form.append("audio", audio as Blob);
  const headers = { "Content-Type": "multipart/form-data" };
  const { data } = await http.post<Response>(path, form, { headers, signal });
  return data;
}
