package product_test

import (
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/google/go-cmp/cmp"

	"querent/internal/app/apptest"
	"querent/internal/database/databasetest"
	"querent/internal/imageindex"
	"querent/internal/ingest"
	"querent/internal/photo/phototest"
)

const shoeURL = "https://shop.example/shoe"

func TestMain(m *testing.M) { databasetest.Main(m) }

type fakeReporter struct {
	mutex      sync.Mutex
	rejections []string
}

func (*fakeReporter) ReportImported(int) {}

func (r *fakeReporter) ReportRejected(location string, cause error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.rejections = append(r.rejections, location+": "+cause.Error())
}

// importContent imports a file that lies beside shoe.jpg, and returns the rejections.
func importContent(t *testing.T, server *apptest.Server, content string) []string {
	t.Helper()
	directory := t.TempDir()
	for name, data := range map[string][]byte{"products.csv": []byte(content), "shoe.jpg": phototest.EncodeJPEG(t, phototest.DrawScene(1))} {
		if err := os.WriteFile(filepath.Join(directory, name), data, 0o600); err != nil {
			t.Fatal(err)
		}
	}
	reporter := &fakeReporter{}
	if err := server.App.Products.ImportFile(t.Context(), filepath.Join(directory, "products.csv"), reporter); err != nil {
		t.Fatal(err)
	}
	return reporter.rejections
}

func listOffers(t *testing.T, server *apptest.Server) (offers []imageindex.Offer) {
	t.Helper()
	entries, err := server.App.ImageIndex.ListProducts(t.Context(), "https://", 0)
	if err != nil {
		t.Fatal(err)
	}
	for _, entry := range entries {
		offers = append(offers, *entry.Offer)
	}
	return offers
}

func getPageTitle(t *testing.T, server *apptest.Server) string {
	t.Helper()
	pages, err := server.App.Search.FindPages(t.Context(), []string{shoeURL})
	if err != nil {
		t.Fatal(err)
	}
	return pages[shoeURL].Title
}

func crawlShoePage(t *testing.T, server *apptest.Server) {
	t.Helper()
	if err := server.App.Pages.PutPages(t.Context(), []ingest.Page{ingest.NewTextPage(shoeURL, "Crawled", "A long description.", "en")}); err != nil {
		t.Fatal(err)
	}
}

const shoeFile = "url,title,image\n" + shoeURL + ",Runner,shoe.jpg\n"

func TestSpreadsheetFileImportsLikeACleanOne(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})

	importContent(t, server, "\ufeffSpring range;;\r\nURL;Title;Image;Price;Currency;GTIN;Availability\r\n;;\r\n"+shoeURL+";Runner;shoe.jpg;64,50;eur;2000000000015;In Stock\r\n")

	expected := []imageindex.Offer{{Price: "64.50", Currency: "EUR", GTIN: "2000000000015", Availability: imageindex.InStock}}
	if diff := cmp.Diff(expected, listOffers(t, server)); diff != "" {
		t.Errorf("offers (-expected +actual):\n%s", diff)
	}
}

func TestInvalidRowIsReportedAndOthersAreImported(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	cases := map[string]struct{ row, expectedMessage string }{
		"relative URL":        {"/bag,Bag,shoe.jpg,", "url must be"},
		"missing image":       {"https://shop.example/bag,Bag,bag.jpg,", "no such file"},
		"not an image":        {"https://shop.example/bag,Bag,products.csv,", "not a JPEG"},
		"scientific notation": {"https://shop.example/bag,Bag,shoe.jpg,2E+12", "format the column as text"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			rejections := importContent(t, server, "url,title,image,gtin\n"+testCase.row+"\n"+shoeURL+",Runner,shoe.jpg,\n")

			if len(rejections) != 1 || !strings.HasPrefix(rejections[0], "line 2: ") || !strings.Contains(rejections[0], testCase.expectedMessage) {
				t.Errorf("rejections = %q, expected line 2 with %q", rejections, testCase.expectedMessage)
			}
			if offers := listOffers(t, server); len(offers) != 1 {
				t.Errorf("offers = %v, expected the valid row", offers)
			}
		})
	}
}

func TestSecondImportReplacesTheProduct(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	importContent(t, server, shoeFile)

	importContent(t, server, strings.Replace(shoeFile, "Runner", "Runner 2", 1))

	if title, count := getPageTitle(t, server), len(listOffers(t, server)); title != "Runner 2" || count != 1 {
		t.Errorf("title = %q with %d offers, expected Runner 2 with 1", title, count)
	}
}

func TestRowsWithOneURLAreAllKept(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})

	importContent(t, server, "url,title,image,gtin\n"+shoeURL+",Runner,shoe.jpg,20000011\n"+shoeURL+",Runner,shoe.jpg,20000028\n")

	if offers := listOffers(t, server); len(offers) != 2 {
		t.Errorf("offers = %v, expected both variants", offers)
	}
}

func TestImportKeepsACrawledPage(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	crawlShoePage(t, server)

	importContent(t, server, shoeFile)

	if title := getPageTitle(t, server); title != "Crawled" {
		t.Errorf("title = %q, expected Crawled", title)
	}
}

func TestProductURLIsNormalizedAsACrawledOneIs(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})

	importContent(t, server, "url,title,image\nhttps://SHOP.example/shoe?utm_source=feed,Runner,shoe.jpg\n")

	if title := getPageTitle(t, server); title != "Runner" {
		t.Errorf("title at %s = %q, expected Runner", shoeURL, title)
	}
}

func TestCrawlKeepsAnImportedProduct(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	importContent(t, server, shoeFile)

	if err := server.App.ImageIndex.Delete(t.Context(), imageindex.FromPage, []string{shoeURL}); err != nil {
		t.Fatal(err)
	}

	if offers := listOffers(t, server); len(offers) != 1 {
		t.Errorf("offers = %v, expected the imported one", offers)
	}
}

func TestRemoveDeletesTheProductAndThePageThatItsImportCreated(t *testing.T) {
	server := apptest.Start(t, apptest.Options{})
	importContent(t, server, shoeFile)

	count, err := server.App.Products.Remove(t.Context(), "https://shop.example/")

	if err != nil || count != 1 || listOffers(t, server) != nil || getPageTitle(t, server) != "" {
		t.Errorf("Remove = %d, %v; expected 1 and no product or page", count, err)
	}
}
