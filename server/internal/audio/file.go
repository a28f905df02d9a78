package audio

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"querent/internal/apperror"
	"querent/internal/runner"
)

const (
	// MaxFileDuration is the longest file that DecodeFile accepts.
	MaxFileDuration = 30 * time.Minute

	probeProgram = "ffprobe"
	fileTimeout  = 5 * time.Minute
)

// Tags is the metadata of an audio file. Any field can be empty.
type Tags struct {
	Title, Artist string
	// Cover is an image file.
	Cover []byte
}

// DecodeFile returns the mono samples of the file at path, at sampleRate.
func (d *Decoder) DecodeFile(ctx context.Context, path string, sampleRate int) ([]int16, error) {
	command := runner.Command{Arguments: buildInputArguments("file", path), Timeout: fileTimeout}
	samples, err := d.decode(ctx, command, sampleRate, MaxFileDuration+time.Second)
	if len(samples) > countSamples(MaxFileDuration, sampleRate) {
		return nil, apperror.New(apperror.TooLarge, "audio_too_long", "audio is longer than %.0f minutes", MaxFileDuration.Minutes())
	}
	return samples, err
}

// ReadTags returns the tags of the file at path.
func (d *Decoder) ReadTags(ctx context.Context, path string) (Tags, error) {
	input := buildInputArguments("file", path)
	output, err := d.runner.Run(ctx, runner.Command{
		Program:   probeProgram,
		Arguments: slices.Concat(input, []string{"-show_format", "-show_streams", "-of", "json"}),
		Timeout:   fileTimeout,
	})
	if _, hasExited := errors.AsType[*runner.ExitError](err); hasExited {
		return Tags{}, errUnsupportedFormat
	}
	if err != nil {
		return Tags{}, fmt.Errorf("read tags: %w", err)
	}
	// encoding/json ignores the case of keys, which varies between tag formats.
	type textTags struct{ Title, Artist string }
	var probe struct {
		Format  struct{ Tags textTags }
		Streams []struct {
			Index       int
			CodecType   string `json:"codec_type"`
			Tags        textTags
			Disposition struct {
				AttachedPicture int `json:"attached_pic"`
			}
		}
	}
	if err := json.Unmarshal(output, &probe); err != nil {
		return Tags{}, fmt.Errorf("parse the output of %s: %w", probeProgram, err)
	}

	tags := Tags{Title: strings.TrimSpace(probe.Format.Tags.Title), Artist: strings.TrimSpace(probe.Format.Tags.Artist)}
	for _, stream := range probe.Streams {
		if stream.CodecType == "audio" { // Ogg keeps its tags in the stream.
			tags.Title = cmp.Or(tags.Title, strings.TrimSpace(stream.Tags.Title))
			tags.Artist = cmp.Or(tags.Artist, strings.TrimSpace(stream.Tags.Artist))
		}
		if stream.Disposition.AttachedPicture == 1 && tags.Cover == nil {
			// A song with a damaged cover is still worth importing.
			tags.Cover, _ = d.runner.Run(ctx, runner.Command{
				Program:   Program,
				Arguments: slices.Concat(input, []string{"-map", "0:" + strconv.Itoa(stream.Index), "-c", "copy", "-frames:v", "1", "-f", "image2pipe", "pipe:1"}),
				Timeout:   fileTimeout,
			})
		}
	}
	return tags, nil
}
