package httpapi_test

import (
	"encoding/base64"
	"image"
	"image/color"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/go-cmp/cmp"
	"github.com/makiuchi-d/gozxing"

	"querent/internal/app/apptest"
	"querent/internal/barcode/barcodetest"
	"querent/internal/httpapi"
	"querent/internal/imageindex"
	"querent/internal/imagestore"
	"querent/internal/index"
	"querent/internal/photo"
	"querent/internal/photo/phototest"
	"querent/internal/vision/visiontest"
)

var (
	redObject   = phototest.DrawObject(color.NRGBA{R: 210, G: 30, B: 30, A: 255})
	blueObject  = phototest.DrawObject(color.NRGBA{R: 30, G: 60, B: 210, A: 255})
	greenObject = phototest.DrawObject(color.NRGBA{R: 30, G: 190, B: 30, A: 255})
)

func startServerWithModel(t *testing.T) *apptest.Server {
	t.Helper()
	return apptest.Start(t, apptest.Options{Environment: map[string]string{"VISION_MODEL_DIR": visiontest.WriteGeneralModel(t)}})
}

// putPageWithImage indexes page, whose URL is made from its title, with picture unless that is nil.
func putPageWithImage(t *testing.T, server *apptest.Server, page index.Page, picture image.Image, offer *imageindex.Offer) {
	t.Helper()
	page.URL = "https://site.example/" + strings.ReplaceAll(page.Title, " ", "-")
	if err := server.App.Index.PutPages(t.Context(), []index.Page{page}); err != nil {
		t.Fatal(err)
	}
	if picture == nil {
		return
	}
	imageID, err := server.App.Images.Put(t.Context(), picture, imagestore.Thumbnail)
	if err != nil {
		t.Fatal(err)
	}
	if err := server.App.ImageIndex.Put(t.Context(), imageindex.FromPage, []imageindex.Entry{{PageURL: page.URL, ImageID: imageID, Description: page.Title, Offer: offer}}); err != nil {
		t.Fatal(err)
	}
}

func putShoes(t *testing.T, server *apptest.Server) {
	t.Helper()
	putPageWithImage(t, server, index.Page{Title: "Racer"}, redObject, &imageindex.Offer{Price: "119.00", Currency: "USD"})
	putPageWithImage(t, server, index.Page{Title: "Trainer"}, blueObject, &imageindex.Offer{Price: "64.00", Currency: "USD", Availability: imageindex.InStock})
	putPageWithImage(t, server, index.Page{Title: "Leather walker"}, greenObject, &imageindex.Offer{GTIN: "02000000000015"})
}

func analyzePicture(t *testing.T, server *apptest.Server, picture *image.NRGBA, mode, addedWords string) httpapi.LensResult {
	t.Helper()
	result, err := server.AnalyzePhoto(t.Context(), phototest.EncodeJPEG(t, picture), mode, addedWords)
	if err != nil {
		t.Fatal(err)
	}
	return result
}

func listMatches(result httpapi.LensResult, matchType httpapi.MatchType) (matches []httpapi.ResultItem) {
	for _, match := range result.Matches {
		if match.MatchType == matchType {
			matches = append(matches, match)
		}
	}
	return matches
}

func assertMatchTitles(t *testing.T, result httpapi.LensResult, matchType httpapi.MatchType, expected ...string) {
	t.Helper()
	var titles []string
	for _, match := range listMatches(result, matchType) {
		titles = append(titles, match.Title)
	}
	if diff := cmp.Diff(expected, titles); diff != "" {
		t.Errorf("%s matches (-expected +actual):\n%s", matchType, diff)
	}
}

func TestColorWordRanksProductsOfThatColorFirst(t *testing.T) {
	for name, server := range map[string]*apptest.Server{"with the model": startServerWithModel(t), "without the model": apptest.Start(t, apptest.Options{})} {
		t.Run(name, func(t *testing.T) {
			putShoes(t, server)

			products := listMatches(analyzePicture(t, server, redObject, "search", "blue"), httpapi.MatchTypeShopping)

			expected := httpapi.Offer{Price: "64.00", Currency: "USD", Availability: httpapi.OfferAvailabilityInStock}
			if len(products) == 0 || products[0].Offer != expected {
				t.Errorf("products = %+v, expected the blue one first", products)
			}
		})
	}
}

func TestOtherWordsFilterMatchesByText(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	putShoes(t, server)

	assertMatchTitles(t, analyzePicture(t, server, redObject, "shop", "leather"), httpapi.MatchTypeShopping, "Leather walker")
}

func TestBarcodeMatchComesBeforeSimilarProducts(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	putShoes(t, server)

	result := analyzePicture(t, server, barcodetest.Draw(t, gozxing.BarcodeFormat_EAN_13, "2000000000015"), "shop", "")

	if products := listMatches(result, httpapi.MatchTypeShopping); len(products) == 0 || products[0].Title != "Leather walker" || !products[0].Offer.IsBarcodeMatch {
		t.Errorf("products = %+v, expected the barcode match first", products)
	}
}

func TestSourcePagesAreCopiesOldestFirstWithoutSpam(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	scene := phototest.DrawScene(1)
	getDate := func(year int) time.Time { return time.Date(year, 1, 1, 0, 0, 0, 0, time.UTC) }
	putPageWithImage(t, server, index.Page{Title: "Undated"}, scene, nil)
	putPageWithImage(t, server, index.Page{Title: "Repost", PublishedAt: getDate(2024)}, scene, nil)
	putPageWithImage(t, server, index.Page{Title: "Original", PublishedAt: getDate(2019)}, photo.Fit(scene, 200), nil)
	putPageWithImage(t, server, index.Page{Title: "Spam", SpamScore: 0.9}, scene, nil)
	putPageWithImage(t, server, index.Page{Title: "Unrelated"}, phototest.DrawScene(2), nil)

	assertMatchTitles(t, analyzePicture(t, server, imaging.FlipH(scene), "search", ""), httpapi.MatchTypeSource, "Original", "Repost", "Undated")
}

func TestSearchSeesChangesToTheImageIndex(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	putPageWithImage(t, server, index.Page{Title: "First"}, redObject, nil)
	analyzePicture(t, server, redObject, "search", "")

	putPageWithImage(t, server, index.Page{Title: "Second"}, redObject, nil)
	if err := server.App.ImageIndex.Delete(t.Context(), imageindex.FromPage, []string{"https://site.example/First"}); err != nil {
		t.Fatal(err)
	}

	assertMatchTitles(t, analyzePicture(t, server, redObject, "search", ""), httpapi.MatchTypeSource, "Second")
}

func TestEmbedMissingCoversImagesIndexedWithoutTheModel(t *testing.T) {
	server := startServerWithModel(t)
	putPageWithImage(t, server, index.Page{Title: "Racer"}, redObject, nil)
	if _, err := server.App.Pool.Exec(t.Context(), `UPDATE indexed_images SET embedding = NULL`); err != nil {
		t.Fatal(err)
	}

	if err := server.App.ImageIndex.EmbedMissing(t.Context()); err != nil {
		t.Fatal(err)
	}

	var embeddedCount int
	if err := server.App.Pool.QueryRow(t.Context(), `SELECT count(embedding) FROM indexed_images`).Scan(&embeddedCount); err != nil || embeddedCount != 1 {
		t.Errorf("embedded count = %d, %v; expected 1", embeddedCount, err)
	}
}

func putCarePages(t *testing.T, server *apptest.Server) {
	t.Helper()
	putPageWithImage(t, server, index.Page{Title: "How to clean an oven", Text: "To clean an oven, spread baking soda on its walls."}, nil, nil)
	putPageWithImage(t, server, index.Page{Title: "Running shoe", Text: "A running shoe is a light shoe with a cushioned sole. To clean a running shoe, scrub it with soap."}, nil, nil)
}

func TestTaskSearchesTheWebForTheSubjectAndTheWords(t *testing.T) {
	server := startServerWithModel(t)
	putCarePages(t, server)

	result := analyzePicture(t, server, redObject, "search", "how to clean")

	if !result.IsTask || len(result.Links) == 0 || result.Links[0].Title != "Running shoe" {
		t.Errorf("result = %+v, expected the shoe page first", result)
	}
}

func TestSearchCombinesThePhotoWithTheQuery(t *testing.T) {
	server := startServerWithModel(t)
	putCarePages(t, server)
	request := newSearchRequest("how to clean")
	request.ImageBase64 = base64.StdEncoding.EncodeToString(phototest.EncodeJPEG(t, redObject))

	var response httpapi.SearchResponse
	err := server.SendJSON(t.Context(), http.MethodPost, "/search", request, &response)

	if err != nil || len(response.Results) == 0 || response.Results[0].Title != "Running shoe" {
		t.Errorf("results = %+v, %v; expected the shoe page first", response.Results, err)
	}
}

func TestIdentifyCitesAnOverviewOfAConfidentSubject(t *testing.T) {
	server := startServerWithModel(t)
	putCarePages(t, server)

	result := analyzePicture(t, server, redObject, "identify", "")

	if !result.IsConfident || result.Labels[0] != "Running shoe" || len(result.Overview.Citations) == 0 {
		t.Errorf("result = %+v, expected a confident label with an overview", result)
	}
}

func TestIdentifyGivesOnlyAlternativesAtLowConfidence(t *testing.T) {
	result := analyzePicture(t, startServerWithModel(t), greenObject, "identify", "")

	if result.IsConfident || len(result.Labels) != 2 || result.WebQuery != "" {
		t.Errorf("result = %+v, expected two alternatives and no web search", result)
	}
}

func TestIdentifyIsOffWithoutTheModel(t *testing.T) {
	_, err := apptest.Start(t, apptest.Options{}).AnalyzePhoto(t.Context(), phototest.EncodeJPEG(t, redObject), "identify", "")

	if problem := apptest.RequireProblem(t, err, http.StatusForbidden); problem.Code != "feature_not_configured" {
		t.Errorf("code = %q, expected feature_not_configured", problem.Code)
	}
}

func TestLensRefusesABadImageWithItsCause(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	file := phototest.EncodeJPEG(t, redObject)
	cases := map[string]struct {
		file   []byte
		status int
	}{
		"invalid_request":   {nil, http.StatusBadRequest},
		"unsupported_image": {[]byte("%PDF-1.7"), http.StatusUnsupportedMediaType},
		"corrupt_image":     {file[:len(file)-100], http.StatusBadRequest},
		"image_too_large":   {make([]byte, photo.MaxBytes+1), http.StatusRequestEntityTooLarge},
	}
	for expectedCode, testCase := range cases {
		t.Run(expectedCode, func(t *testing.T) {
			_, err := server.AnalyzePhoto(t.Context(), testCase.file, "search", "")
			if problem := apptest.RequireProblem(t, err, testCase.status); problem.Code != expectedCode {
				t.Errorf("code = %q", problem.Code)
			}
		})
	}
}

func TestLensAcceptsImagesOfExtremeShapes(t *testing.T) {
	server := startServerWithModel(t)
	putPageWithImage(t, server, index.Page{Title: "Racer"}, redObject, nil)
	for _, size := range []image.Point{{1, 1}, {3000, 2}, {2, 3000}} {
		assertMatchTitles(t, analyzePicture(t, server, imaging.New(size.X, size.Y, color.Black), "search", ""), httpapi.MatchTypeSource)
	}
}

func TestTransformReturnsAJPEGOfTheSameSize(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	fields := map[string]string{"effect": "sketch", "region": "US", "language": "en"}

	var response httpapi.TransformedPhoto
	if err := server.PostMultipart(t.Context(), "/lens/transforms", fields, map[string][]byte{"image": phototest.EncodeJPEG(t, redObject)}, &response); err != nil {
		t.Fatal(err)
	}

	if transformed, err := photo.Decode(response.ImageBase64, photo.MaxEdge); err != nil || transformed.Rect != redObject.Rect {
		t.Errorf("Decode error = %v, expected an image of size %v", err, redObject.Rect)
	}
}
