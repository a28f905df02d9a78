package imageindex

import (
	"testing"

	"github.com/google/go-cmp/cmp"

	"querent/internal/imagematch"
	"querent/internal/photo/phototest"
)

func TestShortlistKeepsTheNearestOfEachTier(t *testing.T) {
	picture := phototest.DrawScene(1)
	nearHash, _, _ := imagematch.Describe(picture)
	farHash, _, _ := imagematch.Describe(phototest.DrawScene(2))
	near, middle, far := []byte{9, 9, 9, 0, 0, 0}, []byte{9, 9, 0, 9, 0, 0}, []byte{0, 0, 0, 9, 9, 9}
	newRecord := func(id int64, embedding []byte, hash imagematch.Hash, description string, isProduct bool) *record {
		created := &record{id: id, embedding: newVector(embedding), hash: hash, terms: listTerms(description), isProduct: isProduct}
		created.sketch = newSketch(created.embedding.values)
		return created
	}
	const nearest, nearestWithWord, nearestProduct, copied, unembedded, fartherImage, fartherWithWord = 1, 2, 3, 4, 5, 6, 7
	records := []*record{
		newRecord(nearest, near, farHash, "", false),
		newRecord(nearestWithWord, middle, farHash, "leather", false),
		newRecord(nearestProduct, far, farHash, "leather", true),
		newRecord(copied, far, nearHash, "", false),
		newRecord(unembedded, nil, farHash, "", false),
		newRecord(fartherImage, middle, farHash, "", true),
		newRecord(fartherWithWord, far, farHash, "leather", false),
	}
	search := scanner{match: imagematch.NewQuery(picture), embedding: newVector(near), terms: listTerms("leather")}

	var ids []int64
	for _, kept := range search.selectShortlist(records, 1) {
		ids = append(ids, kept.id)
	}

	if diff := cmp.Diff([]int64{nearest, nearestWithWord, nearestProduct, copied, unembedded}, ids); diff != "" {
		t.Errorf("ids (-expected +actual):\n%s", diff)
	}
}
