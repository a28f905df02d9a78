package httpapi

import (
	"errors"
	"io"
	"mime/multipart"

	"querent/internal/apperror"
)

// multipartForm maps part names to contents. Uploads stay in memory and never reach the disk.
type multipartForm map[string][]byte

func readMultipartForm(reader *multipart.Reader) (multipartForm, error) {
	form := multipartForm{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return form, nil
		}
		if err != nil {
			return nil, apperror.NewInvalidField("body", "is not valid multipart/form-data")
		}
		if form[part.FormName()], err = io.ReadAll(part); err != nil {
			return nil, apperror.NewInvalidField(part.FormName(), "is truncated")
		}
	}
}

func (f multipartForm) getText(name string) string {
	return string(f[name])
}
