package app

// Component is an optional dependency of the server.
type Component struct {
	// Name says what the component provides, such as "song search".
	Name string
	// FeatureKeys are the feature flags that are off without the component.
	FeatureKeys []string
	IsAvailable bool
	// Requirement tells the operator how to enable the component.
	Requirement string
}

// ListComponents returns the optional dependencies with their availability.
func (a *App) ListComponents() []Component {
	return []Component{
		{Name: "generated answers", IsAvailable: a.Chat != nil, Requirement: "set CHAT_URL and CHAT_MODEL"},
		{Name: "image creation", FeatureKeys: []string{"image_create"}, IsAvailable: a.ImageGenerator != nil, Requirement: "set IMAGE_GENERATION_URL"},
	}
}
