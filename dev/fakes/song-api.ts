import type { SongApi } from "@/api/song-api";

import type { FakeControls } from "./controls";
import { getImageUrl } from "./images";

const CANDIDATES = [
  { id: "greensleeves", title: "Greensleeves", artist: "Traditional", confidence: 0.92 },
  { id: "scarborough-fair", title: "Scarborough Fair", artist: "Traditional", confidence: 0.61 },
  { id: "the-water-is-wide", title: "The Water Is Wide", artist: "Traditional", confidence: 0.53 },
  { id: "lullaby", title: "Lullaby", artist: "Johannes Brahms", confidence: 0.3 },
];

/** With `isSongUnknown`, the only candidate has a confidence of 0.3. */
export function createFakeSongApi(controls: FakeControls): SongApi {
  return {
    async identifySong({ sourceType }) {
      const matches = CANDIDATES.map((candidate) => ({ ...candidate, sourceType }));
      if (controls.getState().isSongUnknown) return matches.slice(-1);
      if (sourceType === "hum") return matches;
      const coverUrl = getImageUrl(require("../sites/images/ridge.jpg"));
      return matches.slice(0, 1).map((match) => ({ ...match, confidence: 0.99, coverUrl }));
    },
  };
}
