package photo

// Description is a photo in words.
type Description struct {
	// Subject names what the photo shows. It is empty when nothing is recognized with confidence.
	Subject string
	// IsPageTitle is true when Subject is the title of a page with the same image, and not a label.
	IsPageTitle bool
	// Text is what is written in the photo.
	Text string
}
