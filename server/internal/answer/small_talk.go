package answer

import (
	"regexp"
	"strings"
	"unicode"

	"querent/internal/followup"
)

var (
	greetingPattern = regexp.MustCompile(`^((hi|hello|hey)( there)?|good (morning|afternoon|evening)|hola|buenos días|buenas tardes|bonjour|bonsoir|salut|こんにちは|こんばんは|مرحبا|السلام عليكم)$`)
	thanksPattern   = regexp.MustCompile(`^((ok|okay|great|perfect),? )?(thanks( a lot)?|thank you( (very|so) much)?|(muchas )?gracias|merci( beaucoup)?|ありがとう(ございます)?|شكرا)$`)
)

// replyToSmallTalk answers a message that is only a greeting or thanks. The thread keeps its subject.
func replyToSmallTalk(q *question) (Answer, bool) {
	text := trimSmallTalk(q.text)
	reply := Answer{Kind: None}
	switch {
	case q.photo != nil:
		return Answer{}, false
	case greetingPattern.MatchString(text):
		reply.Text = getNotices(q.Language).greeting
	case thanksPattern.MatchString(text):
		reply.Text = getNotices(q.Language).replyToThanks
	default:
		return Answer{}, false
	}
	reply.Subject = followup.Resolve(q.history, "", q.Language)[0].Subject
	return reply, true
}

func trimSmallTalk(text string) string {
	return strings.TrimFunc(strings.ToLower(text), func(r rune) bool { return !unicode.IsLetter(r) })
}

// isSubjectless reports whether a message is a greeting, the reply to one, or the notice that nothing was found.
func isSubjectless(text, language string) bool {
	notices := getNotices(language)
	return greetingPattern.MatchString(trimSmallTalk(text)) || text == notices.greeting || text == notices.nothingIndexed
}
