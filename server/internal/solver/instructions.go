package solver

import (
	"strings"
)

// instructionVerbs are the verbs that the readers know, in English, Spanish and French.
const instructionVerbs = `solve|simplify|expand|factor(?:i[sz]e)?|evaluate|calculate|compute|work out|differentiate|` +
	`resuelve|resolver|simplificar?|desarrollar?|factorizar?|calcular?|derivar?|` +
	`résoudre|résous|résolvez|simplifie[rz]?|développe[rz]?|factorise[rz]?|calcule[rz]?|dérive[rz]?`

// instructionFillers are what textbooks add to a verb without changing the answer.
var instructionFillers = []string{
	`each|every|the|this|these|of the|following|given|below|completely|fully|exactly|and (?:simplify|check)`,
	`(?:linear |quadratic |simultaneous )?equations?|inequalit(?:y|ies)|expressions?|polynomials?|trinomials?|fractions?|brackets|functions?|system(?: of)?`,
	`(?:by|using) (?:the )?(?:factor(?:i[sz])?ing|elimination|substitution|quadratic formula)(?: method)?|with respect to x|without (?:using )?a calculator`,
	`las?|los|el|cada|estas?|siguientes?|ecuaci(?:ón|ones)|inecuaci(?:ón|ones)|expresi(?:ón|ones)|fracci(?:ón|ones)|sistemas?(?: de)?|y simplifica`,
	`les?|chaque|ces|cette|suivante?s?|(?:[ld]')?(?:in)?équations?|l'expression|systèmes?|et rédui(?:re|s|sez)`,
}

// instructionRewrites reduce the instruction of an exercise to the form that the readers know.
var instructionRewrites = []rewrite{
	newRewrite(`^(`+instructionVerbs+`)(?:[ ,]+(?:`+strings.Join(instructionFillers, "|")+`))*[ .:]*\s+`, "$1 "),
	newRewrite(`[.,]?\s+(?:show (?:all )?your work(?:ing)?|check your (?:answer|solution)s?|(?:give|write) your answer in (?:its )?(?:simplest form|lowest terms))\.?$`, ""),
	newRewrite(`^make (\pL) the subject(?: of)?(?: the (?:formula|equation))?[\s.:]+`, "solve for $1: "),
	newRewrite(`^次の\p{Han}*(を\p{Han}+[きし]なさい)\.?\s+((?s:.+))$`, "$2$1"),
}

// simplifyInstruction rewrites "Solve each equation.\n2x = 4" as "Solve 2x = 4".
func simplifyInstruction(text string) string { return applyRewrites(instructionRewrites, text) }
