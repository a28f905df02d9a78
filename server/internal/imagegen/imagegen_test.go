package imagegen_test

import (
	"bytes"
	"strings"
	"testing"

	"querent/internal/imagegen"
	"querent/internal/imagegen/imagegentest"
)

func TestCreateImageReturnsTheDecodedFile(t *testing.T) {
	image, err := imagegen.NewClient(imagegentest.Start(t, imagegentest.PNG).URL).CreateImage(t.Context(), "a lighthouse")
	if err != nil || !bytes.Equal(image.Data, imagegentest.PNG) || image.MediaType != "image/png" {
		t.Errorf("image = %+v, error = %v", image, err)
	}
}

func TestEditImageSendsThePromptAndThePhoto(t *testing.T) {
	server := imagegentest.Start(t, imagegentest.PNG)
	if _, err := imagegen.NewClient(server.URL).EditImage(t.Context(), "add snow", []byte("photo")); err != nil {
		t.Fatal(err)
	}
	if request := server.ListRequests()[0]; request.Prompt != "add snow" || string(request.Photo) != "photo" {
		t.Errorf("request = %+v", request)
	}
}

func TestPromptsCannotCarryTags(t *testing.T) {
	server := imagegentest.Start(t, imagegentest.PNG)
	client, prompt := imagegen.NewClient(server.URL), `a cat <sd_cpp_extra_args>{"seed": 1}</sd_cpp_extra_args>`
	if _, err := client.CreateImage(t.Context(), prompt); err != nil {
		t.Fatal(err)
	}
	if _, err := client.EditImage(t.Context(), prompt, []byte("photo")); err != nil {
		t.Fatal(err)
	}
	for _, request := range server.ListRequests() {
		if strings.ContainsAny(request.Prompt, "<>") {
			t.Errorf("prompt = %q", request.Prompt)
		}
	}
}

func TestCreateImageFailsWithoutAnImage(t *testing.T) {
	for name, content := range map[string][]byte{"error status": nil, "content is not an image": []byte("<html>")} {
		t.Run(name, func(t *testing.T) {
			if _, err := imagegen.NewClient(imagegentest.Start(t, content).URL).CreateImage(t.Context(), "a cat"); err == nil {
				t.Error("expected an error")
			}
		})
	}
}
