// Package audio decodes uploaded clips and audio files to mono PCM with ffmpeg.
package audio

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"time"

	"querent/internal/apperror"
	"querent/internal/runner"
)

const (
	// Program is the executable that a Decoder needs on PATH.
	Program = "ffmpeg"
	// MaxClipDuration is the longest upload that DecodeClip accepts.
	MaxClipDuration = 30 * time.Second

	// encoderPadding allows for the silence that AAC and MP3 encoders add to a clip.
	encoderPadding = 250 * time.Millisecond
	bytesPerSample = 2
	// allowedDemuxers excludes playlist formats, which make ffmpeg open other files and URLs.
	allowedDemuxers = "mov,matroska,ogg,wav,flac,mp3"
)

var errUnsupportedFormat = apperror.New(apperror.UnsupportedMedia, "unsupported_audio",
	"audio is damaged or is not an M4A, WebM, Ogg, WAV, FLAC or MP3 recording")

// Decoder runs ffmpeg. It is safe for concurrent use.
type Decoder struct {
	runner *runner.Runner
}

// NewDecoder returns a Decoder that runs ffmpeg through programRunner.
func NewDecoder(programRunner *runner.Runner) *Decoder {
	return &Decoder{runner: programRunner}
}

// DecodeClip returns the mono samples of an upload at sampleRate. The clip reaches ffmpeg through
// a pipe and is never written to disk. Bad input is an *apperror.Error with the code empty_audio,
// unsupported_audio or audio_too_long.
func (d *Decoder) DecodeClip(ctx context.Context, clip []byte, sampleRate int) ([]int16, error) {
	if len(clip) == 0 {
		return nil, apperror.New(apperror.Invalid, "empty_audio", "audio has zero bytes")
	}
	if !runner.IsInstalled(Program) {
		return nil, apperror.New(apperror.Unavailable, "audio_unavailable", "%s is not installed on the server", Program)
	}
	maxDuration := MaxClipDuration + encoderPadding
	samples, err := d.decode(ctx, runner.Command{
		Arguments: buildInputArguments("pipe", "0"),
		Stdin:     bytes.NewReader(moveMovieBoxToFront(clip)),
	}, sampleRate, maxDuration+time.Second)
	if err != nil {
		return nil, err
	}
	if len(samples) > countSamples(maxDuration, sampleRate) {
		return nil, apperror.New(apperror.TooLarge, "audio_too_long", "audio is longer than %.0f s", MaxClipDuration.Seconds())
	}
	return samples, nil
}

// decode runs command, whose arguments name the input, and stops reading at maxDuration.
func (d *Decoder) decode(ctx context.Context, command runner.Command, sampleRate int, maxDuration time.Duration) ([]int16, error) {
	command.Program = Program
	command.MaxOutputBytes = countSamples(maxDuration+time.Second, sampleRate) * bytesPerSample
	command.Arguments = slices.Concat(command.Arguments, []string{
		"-map", "0:a:0", "-t", fmt.Sprint(maxDuration.Seconds()),
		"-ac", "1", "-ar", strconv.Itoa(sampleRate), "-flush_packets", "0", "-f", "s16le", "pipe:1",
	})
	output, err := d.runner.Run(ctx, command)
	if _, hasExited := errors.AsType[*runner.ExitError](err); hasExited || errors.Is(err, runner.ErrOutputTooLarge) {
		return nil, errUnsupportedFormat
	}
	if err != nil {
		return nil, fmt.Errorf("decode audio: %w", err)
	}
	if len(output) == 0 {
		return nil, apperror.New(apperror.Invalid, "empty_audio", "audio has no samples")
	}
	samples := make([]int16, len(output)/bytesPerSample)
	_, err = binary.Decode(output, binary.LittleEndian, samples)
	return samples, err
}

// buildInputArguments lets ffmpeg or ffprobe open location with protocol, and nothing else.
func buildInputArguments(protocol, location string) []string {
	return []string{
		"-loglevel", "error", "-threads", "1",
		"-protocol_whitelist", protocol, "-format_whitelist", allowedDemuxers,
		"-i", protocol + ":" + location,
	}
}

func countSamples(duration time.Duration, sampleRate int) int {
	return int(duration.Seconds() * float64(sampleRate))
}
