package answer

import (
	"regexp"
	"slices"

	"querent/internal/followup"
)

// deicticPattern matches the words with which a speaker points at something, in the app's languages.
var deicticPattern = regexp.MustCompile(`(?i)\b(this|these|those|here|looking at|you see|est[oea]s?\?|ceci|cette?)(\PL|$)|\b(is|does|about) that\b|ça|これ|この|هذا|هذه`)

// refersToPhoto reports whether the question is about its own photo. In Live, every question comes
// with a camera frame, so the wording decides: "what is this" is about the frame, "how often do I
// water it" is about the thread's subject if there is one, and other questions stand alone.
func (q *question) refersToPhoto() bool {
	if !q.IsBrief || q.text == "" || deicticPattern.MatchString(q.text) {
		return true
	}
	hasSubject := slices.ContainsFunc(q.Messages[:q.index], func(message Message) bool { return message.Subject != "" })
	return followup.HasAnaphor(q.text) && !hasSubject
}
