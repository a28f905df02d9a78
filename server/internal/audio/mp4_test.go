package audio

import "testing"

func FuzzMovingTheMovieBoxKeepsTheFileSize(f *testing.F) {
	f.Add([]byte("\x00\x00\x00\x09mdatx\x00\x00\x00\x1cmoov\x00\x00\x00\x14stco\x00\x00\x00\x00\x00\x00\x00\x01\x00\x00\x00\x08"))
	f.Add([]byte("\x00\x00\x00\x01mdat\xff\xff\xff\xff\xff\xff\xff\xff"))
	f.Fuzz(func(t *testing.T, file []byte) {
		if size := len(moveMovieBoxToFront(file)); size != len(file) {
			t.Errorf("size = %d, expected %d", size, len(file))
		}
	})
}
