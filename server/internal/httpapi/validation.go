package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"mime"
	"mime/multipart"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"querent/internal/apperror"
)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// validateRequest checks the parameters and the body of a request against openapi.yaml.
func validateRequest(operations operationTable) MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			operation := operations[r.Pattern]
			err := validateParameters(r, operation)
			if err == nil && operation.route.Operation.RequestBody != nil {
				var fields map[string]any
				fields, err = validateBody(w, r, operation)
				r = r.WithContext(withBodyLocale(r.Context(), fields))
			}
			if err != nil {
				writeProblem(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func validateParameters(r *http.Request, operation operation) error {
	input := &openapi3filter.RequestValidationInput{Request: r, Route: operation.route, PathParams: map[string]string{}}
	for _, reference := range slices.Concat(operation.route.PathItem.Parameters, operation.route.Operation.Parameters) {
		name := reference.Value.Name
		input.PathParams[name] = r.PathValue(name)
		if err := validateText(name, r.PathValue(name)+r.URL.Query().Get(name)); err != nil {
			return err
		}
		if err := openapi3filter.ValidateParameter(r.Context(), input, reference.Value); err != nil {
			return newSchemaViolation(name, err)
		}
	}
	return nil
}

// validateBody returns the decoded fields of a valid body.
func validateBody(w http.ResponseWriter, r *http.Request, operation operation) (map[string]any, error) {
	content := operation.route.Operation.RequestBody.Value.Content
	mediaType, mediaParameters, _ := mime.ParseMediaType(r.Header.Get("Content-Type"))
	if content[mediaType] == nil {
		expected := strings.Join(slices.Sorted(maps.Keys(content)), " or ")
		return nil, &apperror.Error{Kind: apperror.UnsupportedMedia, Code: "unsupported_media_type", Field: "Content-Type", Detail: "Content-Type: must be " + expected}
	}
	body, err := readBody(w, r, operation.maxBodyBytes)
	if err != nil {
		return nil, err
	}
	r.Body = io.NopCloser(bytes.NewReader(body))

	var fields map[string]any
	switch mediaType {
	case "multipart/form-data":
		fields, err = decodeMultipartFields(multipart.NewReader(bytes.NewReader(body), mediaParameters["boundary"]), content[mediaType].Schema.Value)
	case "application/x-www-form-urlencoded":
		fields, err = decodeFormFields(string(body))
	default:
		fields, err = decodeJSONFields(body)
	}
	if err != nil {
		return nil, err
	}
	for name, value := range fields {
		if err := validateText(name, value); err != nil {
			return nil, err
		}
	}
	if err := content[mediaType].Schema.Value.VisitJSON(fields, openapi3.VisitAsRequest()); err != nil {
		return nil, newSchemaViolation("body", err)
	}
	return fields, nil
}

func readBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	newTooLargeError := func() error {
		tooLarge := apperror.NewInvalidField("body", "exceeds the limit of %d bytes", maxBytes)
		tooLarge.Kind, tooLarge.Code = apperror.TooLarge, "body_too_large"
		return tooLarge
	}
	if r.ContentLength > maxBytes {
		return nil, newTooLargeError()
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, newTooLargeError()
	}
	if err != nil {
		return nil, apperror.NewInvalidField("body", "could not be read completely")
	}
	return body, nil
}

func decodeJSONFields(body []byte) (map[string]any, error) {
	// encoding/json replaces invalid UTF-8, so the check needs the raw values.
	var rawFields map[string]json.RawMessage
	if !utf8.Valid(body) && json.Unmarshal(body, &rawFields) == nil {
		for name, raw := range rawFields {
			if !utf8.Valid(raw) {
				return nil, apperror.NewInvalidField(name, "is not valid UTF-8")
			}
		}
	}
	var fields map[string]any
	if err := json.Unmarshal(body, &fields); err != nil || fields == nil {
		return nil, apperror.NewInvalidField("body", "is not a valid JSON object")
	}
	return fields, nil
}

func decodeFormFields(body string) (map[string]any, error) {
	values, err := url.ParseQuery(body)
	if err != nil {
		return nil, apperror.NewInvalidField("body", "is not a valid URL-encoded form")
	}
	fields := map[string]any{}
	for name := range values {
		fields[name] = values.Get(name)
	}
	return fields, nil
}

// decodeMultipartFields returns the parts that schema declares. A binary part is an empty string,
// because its handler validates the content.
func decodeMultipartFields(reader *multipart.Reader, schema *openapi3.Schema) (map[string]any, error) {
	form, err := readMultipartForm(reader)
	if err != nil {
		return nil, err
	}
	fields := map[string]any{}
	for name, property := range schema.Properties {
		if _, isPresent := form[name]; !isPresent {
			continue
		}
		fields[name] = ""
		if property.Value.Format != "binary" {
			fields[name] = form.getText(name)
		}
	}
	return fields, nil
}

// validateText rejects the strings that PostgreSQL cannot store, at any depth of value.
func validateText(field string, value any) error {
	var children []any
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return apperror.NewInvalidField(field, "contains a NUL character")
		}
		if !utf8.ValidString(value) {
			return apperror.NewInvalidField(field, "is not valid UTF-8")
		}
	case []any:
		children = value
	case map[string]any:
		children = slices.Collect(maps.Values(value))
	}
	for _, child := range children {
		if err := validateText(field, child); err != nil {
			return err
		}
	}
	return nil
}

// newSchemaViolation names the innermost field of err, or defaultField when it has none.
func newSchemaViolation(defaultField string, err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.NewInvalidField(defaultField, "is missing or has an invalid format")
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		return apperror.NewInvalidField(strings.Join(path, "."), "%s", schemaError.Reason)
	}
	return apperror.NewInvalidField(defaultField, "%s", schemaError.Reason)
}
