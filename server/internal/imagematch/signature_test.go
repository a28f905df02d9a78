package imagematch

import (
	"image"
	"testing"
)

func FuzzDecodeSignatureAccountsForEveryByte(f *testing.F) {
	f.Add(encodeSignature(signature{image.Pt(4, 3), []keypoint{{position: 1 + 2i, direction: 1}}, []byte("thumbnail")}))
	f.Fuzz(func(t *testing.T, encoded []byte) {
		if decoded, err := decodeSignature(encoded); err == nil && len(encodeSignature(decoded)) != len(encoded) {
			t.Errorf("%d bytes encode again as %d", len(encoded), len(encodeSignature(decoded)))
		}
	})
}
