package answer

import "querent/internal/analysis"

// notices are the only sentences of a quoted answer that no page wrote.
type notices struct {
	nothingIndexed, alreadyAnswered, noOtherEvidence, modelOnly, unrecognizedPhoto string
	greeting, replyToThanks, quotedAbove                                           string
	// photoLabel and photoSource are formats with one %s.
	photoLabel, photoSource string
}

var noticesByLanguage = map[string]notices{
	"en": {
		nothingIndexed:    "I couldn't find an answer to that in the pages this server has indexed.",
		alreadyAnswered:   "The indexed pages have nothing on that beyond what I quoted above.",
		noOtherEvidence:   "I found no other sources, so this answer uses the same ones.",
		modelOnly:         "I couldn't find this in the pages this server has indexed, so what follows has no sources.",
		unrecognizedPhoto: "I couldn't tell what is in this photo. Describe it in a few words and I'll search for that.",
		photoLabel:        "This looks like **%s**.",
		photoSource:       "This matches the photo on the page **%s**.",
		greeting:          "Hello! Ask me a question, and I'll answer it with sources.",
		replyToThanks:     "You're welcome.",
		quotedAbove:       "The best match is a sentence that I quoted earlier:",
	},
	"es": {
		nothingIndexed:    "No encontré una respuesta en las páginas que ha indexado este servidor.",
		alreadyAnswered:   "Las páginas indexadas no dicen nada más que lo que cité arriba.",
		noOtherEvidence:   "No encontré otras fuentes, así que esta respuesta usa las mismas.",
		modelOnly:         "No encontré esto en las páginas que ha indexado este servidor, así que lo siguiente no tiene fuentes.",
		unrecognizedPhoto: "No pude reconocer lo que hay en esta foto. Descríbelo en pocas palabras y lo buscaré.",
		photoLabel:        "Esto parece **%s**.",
		photoSource:       "Coincide con la foto de la página **%s**.",
		greeting:          "¡Hola! Hazme una pregunta y la responderé con fuentes.",
		replyToThanks:     "De nada.",
		quotedAbove:       "Lo que mejor responde es una frase que ya cité:",
	},
	"fr": {
		nothingIndexed:    "Je n'ai pas trouvé de réponse dans les pages indexées par ce serveur.",
		alreadyAnswered:   "Les pages indexées n'en disent pas plus que ce que j'ai cité plus haut.",
		noOtherEvidence:   "Je n'ai pas trouvé d'autres sources : cette réponse reprend les mêmes.",
		modelOnly:         "Je n'ai rien trouvé dans les pages indexées par ce serveur : ce qui suit n'a pas de source.",
		unrecognizedPhoto: "Je n'ai pas reconnu le contenu de cette photo. Décrivez-le en quelques mots et je le chercherai.",
		photoLabel:        "Cela ressemble à : **%s**.",
		photoSource:       "Cela correspond à la photo de la page **%s**.",
		greeting:          "Bonjour ! Posez-moi une question, j'y répondrai en citant mes sources.",
		replyToThanks:     "Avec plaisir.",
		quotedAbove:       "La meilleure réponse est une phrase que j'ai déjà citée :",
	},
	"ja": {
		nothingIndexed:    "このサーバーに登録されたページには、答えが見つかりませんでした。",
		alreadyAnswered:   "登録されたページには、上で引用した以上の情報はありません。",
		noOtherEvidence:   "ほかの情報源が見つからなかったため、同じ情報源で回答します。",
		modelOnly:         "このサーバーに登録されたページには見つからなかったため、以下の回答に出典はありません。",
		unrecognizedPhoto: "写真の内容を判別できませんでした。短い言葉で説明していただければ検索します。",
		photoLabel:        "これは **%s** のようです。",
		photoSource:       "ページ **%s** の写真と一致します。",
		greeting:          "こんにちは。質問していただければ、出典とともにお答えします。",
		replyToThanks:     "どういたしまして。",
		quotedAbove:       "最も近いのは、先ほど引用した次の文です。",
	},
	"ar": {
		nothingIndexed:    "لم أجد إجابة عن ذلك في الصفحات التي فهرسها هذا الخادم.",
		alreadyAnswered:   "لا تذكر الصفحات المفهرسة أكثر مما اقتبسته أعلاه.",
		noOtherEvidence:   "لم أجد مصادر أخرى، لذلك تستخدم هذه الإجابة المصادر نفسها.",
		modelOnly:         "لم أجد هذا في الصفحات التي فهرسها هذا الخادم، لذلك ما يلي بلا مصادر.",
		unrecognizedPhoto: "لم أتعرّف على ما في هذه الصورة. صِفه بكلمات قليلة وسأبحث عنه.",
		photoLabel:        "يبدو أن هذا **%s**.",
		photoSource:       "تطابق هذه الصورة صورةً في صفحة **%s**.",
		greeting:          "مرحبًا! اطرح سؤالًا وسأجيب عنه مع ذكر المصادر.",
		replyToThanks:     "على الرحب والسعة.",
		quotedAbove:       "أقرب إجابة هي جملة اقتبستها سابقًا:",
	},
}

func getNotices(language string) notices {
	if found, ok := noticesByLanguage[analysis.GetBaseLanguage(language)]; ok {
		return found
	}
	return noticesByLanguage["en"]
}
