const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE = 0x7fff;
/** Keeps the argument list of `String.fromCharCode` short. */
const BYTES_PER_CALL = 4096;

/** Returns the level of `samples` in dBFS. */
export function measureDecibels(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10(energy / Math.max(1, samples.length));
}

/** Returns consecutive `buffers` of mono samples as the data URI of a 16-bit WAV file. */
export function encodeWavUri(buffers: Float32Array[], sampleRate: number): string {
  const dataBytes = buffers.reduce((sum, buffer) => sum + buffer.length * BYTES_PER_SAMPLE, 0);
  const file = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(file.buffer);
  file.set(Array.from("RIFF....WAVEfmt ....................data", (char) => char.charCodeAt(0)));
  view.setUint32(4, file.length - 8, true);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  view.setUint32(40, dataBytes, true);

  let offset = HEADER_BYTES;
  for (const buffer of buffers) {
    for (const sample of buffer) {
      view.setInt16(offset, Math.min(1, Math.max(-1, sample)) * MAX_SAMPLE, true);
      offset += BYTES_PER_SAMPLE;
    }
  }

  let binary = "";
  for (let start = 0; start < file.length; start += BYTES_PER_CALL) {
    binary += String.fromCharCode(...file.subarray(start, start + BYTES_PER_CALL));
  }
  return `data:audio/wav;base64,${btoa(binary)}`;
}
