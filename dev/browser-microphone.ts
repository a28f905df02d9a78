import type { Microphone } from "@/platform/recorder";

/** Records WebM without the browser's voice processing, which removes music as noise. */
export const browserMicrophone: Microphone = {
  async open() {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
    });
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const samples = new Float32Array(analyser.fftSize);
    const recorder = new MediaRecorder(stream);
    const clip = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = (event) => resolve(event.data);
    });
    recorder.start();

    return {
      readDecibels() {
        if (recorder.state !== "recording") return undefined;
        analyser.getFloatTimeDomainData(samples);
        return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
      },
      async close() {
        recorder.stop();
        for (const track of stream.getTracks()) track.stop();
        await context.close();
        return (await clip).size > 0 ? clip : undefined;
      },
    };
  },
};
