package httpapi

import (
	"context"
	"encoding/base64"
	"strings"
	"unicode/utf8"

	"querent/internal/apperror"
	"querent/internal/imagegen"
)

const maxPromptLength = 2000

// GenerateImage implements POST /image-generations.
func (s *Server) GenerateImage(ctx context.Context, request GenerateImageRequestObject) (GenerateImageResponseObject, error) {
	job := imagegen.Job{Prompt: strings.TrimSpace(request.Body.Prompt)}
	if length := utf8.RuneCountInString(job.Prompt); length < 1 || length > maxPromptLength {
		return nil, apperror.NewInvalidField("prompt", "must have 1 to %d characters, got %d", maxPromptLength, length)
	}
	if request.Body.ImageBase64 != "" {
		var err error
		if job.Photo, err = decodeValidPhoto(request.Body.ImageBase64); err != nil {
			return nil, err
		}
	}
	return eventStream{ctx: ctx, run: func(events *eventWriter) (any, error) {
		image, err := s.ImageGenerator.RunJob(ctx, job, func(progress imagegen.Progress) error {
			return events.writeEvent("progress", ProgressEvent{
				ElapsedSeconds:  int(progress.Elapsed.Seconds()),
				ExpectedSeconds: int(progress.Expected.Seconds()),
			})
		})
		return GeneratedImage{ImageBase64: base64.StdEncoding.EncodeToString(image.Data), MediaType: image.MediaType}, err
	}}, nil
}
