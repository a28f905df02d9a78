import type { ReactElement } from "react";
import Svg, { Circle, Rect } from "react-native-svg";

import type { SongMatch } from "@/api/song-api";
import { RemoteImage } from "@/components/ui/remote-image";
import { MONOGRAM_COLORS, PALETTE } from "@/constants/theme";

const GROOVE_RADII = [20, 24.5, 29, 33.5];

/** A record on a sleeve whose colour is derived from `title`. */
function RecordArtwork({ title }: { title: string }): ReactElement {
  const color = MONOGRAM_COLORS[title.length % MONOGRAM_COLORS.length];
  const { background: vinyl, foreground: highlight } = PALETTE.dark;
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
      <Rect x={-50} y={-50} width={100} height={100} fill={color} />
      <Circle r={38} fill={vinyl} />
      {GROOVE_RADII.map((radius) => (
        <Circle
          key={radius}
          r={radius}
          fill="none"
          stroke={highlight}
          strokeOpacity={0.14}
          strokeWidth={0.7}
        />
      ))}
      <Circle r={14} fill={highlight} />
      <Circle r={11} fill={color} />
      <Circle r={2.2} fill={highlight} />
    </Svg>
  );
}

interface SongCoverProps {
  song: SongMatch;
  /** Gives the cover its size and corners. */
  className: string;
}

export function SongCover({ song, className }: SongCoverProps): ReactElement {
  return (
    <RemoteImage
      path={song.coverUrl}
      className={className}
      fallback={<RecordArtwork title={song.title} />}
    />
  );
}
