package httpapi_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"math/rand/v2"
	"mime/multipart"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
)

// sampleStrings are the candidates for a string. The first one that a schema accepts is its typical value.
var sampleStrings = []string{
	"fix a zipper", ownedID, "2024-05-06T07:08:09Z", "1", "US", "en", strings.Repeat("a", 43),
	"", " ", "?", `"`, "-", "the", "site:", "%_\\", "<b>&amp;", "1/0", "2x + 3 = 7", "what about it?", "\u202e\ufeff\ufffd", "🙂", "ファスナー", "سحاب", "İß",
	strings.Repeat("é", 2000), strings.Repeat("a ", 1000), "0", "999999999999999999", "419", "zz", "und", "ja", "ar", "zh-Hant-TW", "en-x", "en-US-u-co-phonebk", "qaa-1",
	"00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF", "7d1c6f0e-3b52-4a8e-9c41-2f6b8d0a5e13",
	"0000-01-01T00:00:00Z", "0001-01-01T00:00:00+23:59", "1969-12-31T23:59:59.999999999-08:00", "9999-12-31T23:59:59-23:59", "2024-02-30T23:59:60Z",
}

// mutations replace a value whatever its schema.
var mutations = []any{
	nil, true, -1, 0.5, 1e30, json.Number("1.0"), []any{}, []any{nil}, map[string]any{}, "", "\x00", "\xff", "../..", "9223372036854775808",
	json.RawMessage(`"\ud800"`), strings.Repeat("x", 20_001),
}

// requestGenerator derives requests from the schemas of openapi.yaml.
type requestGenerator struct {
	random *rand.Rand
	// filesByName holds the candidates of the fields whose content a schema cannot describe.
	filesByName   map[string][]string
	storedImageID string
	// isTypical selects the first candidate of each required field, and mutates nothing.
	isTypical    bool
	mutationRate float64
}

func pickCandidate[T any](g *requestGenerator, candidates []T) T {
	if g.isTypical {
		return candidates[0]
	}
	return candidates[g.random.IntN(len(candidates))]
}

func (g *requestGenerator) shouldMutate() bool { return g.random.Float64() < g.mutationRate }

func (g *requestGenerator) shouldInclude(isRequired bool) bool {
	if isRequired {
		return !g.shouldMutate()
	}
	return !g.isTypical && g.random.IntN(2) == 0
}

func (g *requestGenerator) generateValue(name string, schema *openapi3.Schema) any {
	switch {
	case g.shouldMutate():
		return pickCandidate(g, mutations)
	case len(schema.Enum) > 0:
		return pickCandidate(g, schema.Enum)
	case schema.Type.Is("object"):
		return g.generateObject(schema)
	case schema.Type.Is("array"):
		items := make([]any, pickCandidate(g, []uint64{1, schema.MinItems, 2, 3}))
		for index := range items {
			items[index] = g.generateValue(name, schema.Items.Value)
		}
		return items
	case schema.Type.Is("boolean"):
		return pickCandidate(g, []any{true, false})
	case schema.Type.Is("string"):
		if files, isFile := g.filesByName[name]; isFile {
			return pickCandidate(g, files)
		}
		return pickCandidate(g, filterValid(schema, slices.Concat(sampleStrings, []string{g.storedImageID})))
	}
	return pickCandidate(g, filterValid(schema, []float64{0, 1, 200, -1, 1 << 40}))
}

func filterValid[T any](schema *openapi3.Schema, candidates []T) []T {
	return slices.DeleteFunc(slices.Clone(candidates), func(candidate T) bool { return schema.VisitJSON(candidate) != nil })
}

func (g *requestGenerator) generateObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		property := schema.Properties[name].Value
		if g.shouldInclude(slices.Contains(schema.Required, name) || property.Format == "binary") {
			object[name] = g.generateValue(name, property)
		}
	}
	return object
}

// generateBody ignores write errors, because a bytes.Buffer has none.
func (g *requestGenerator) generateBody(content openapi3.Content) (contentType string, body []byte) {
	var buffer bytes.Buffer
	if form := content["multipart/form-data"]; form != nil {
		writer := multipart.NewWriter(&buffer)
		for name, value := range g.generateObject(form.Schema.Value) {
			_ = writer.WriteField(name, fmt.Sprint(value))
		}
		_ = writer.Close()
		contentType = writer.FormDataContentType()
	} else {
		contentType = "application/json"
		_ = json.NewEncoder(&buffer).Encode(g.generateValue("body", content[contentType].Schema.Value))
	}
	if g.shouldMutate() {
		buffer.Truncate(buffer.Len() / 2)
	}
	return contentType, buffer.Bytes()
}

func (g *requestGenerator) generateRequest(baseURL string, route *routers.Route) (*http.Request, error) {
	path, query, header := route.Path, url.Values{}, http.Header{}
	for _, reference := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		parameter := reference.Value
		if parameter.In != openapi3.ParameterInPath && !g.shouldInclude(parameter.Required) {
			continue
		}
		value := fmt.Sprint(g.generateValue(parameter.Name, parameter.Schema.Value))
		switch parameter.In {
		case openapi3.ParameterInPath:
			path = strings.ReplaceAll(path, "{"+parameter.Name+"}", url.PathEscape(value))
		case openapi3.ParameterInQuery:
			query.Set(parameter.Name, value)
		case openapi3.ParameterInHeader:
			header.Set(parameter.Name, strings.ReplaceAll(value, "\x00", "")) // net/http does not send a NUL.
		}
	}
	var body []byte
	if route.Operation.RequestBody != nil {
		var contentType string
		contentType, body = g.generateBody(route.Operation.RequestBody.Value.Content)
		header.Set("Content-Type", contentType)
	}
	request, err := http.NewRequest(route.Method, baseURL+path+"?"+query.Encode(), bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header = header
	return request, nil
}
