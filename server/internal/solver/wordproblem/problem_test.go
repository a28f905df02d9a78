package wordproblem

import "testing"

func TestInterpret(t *testing.T) {
	for name, current := range map[string]struct{ problem, expected string }{
		"total":                    {"Ana baked 12 rolls on Monday and 9 rolls on Tuesday. How many rolls did she bake?", "12 + 9"},
		"total of a category":      {"There are 4 oaks and 7 pines in a yard. How many trees are there in all?", "4 + 7"},
		"total with distractor":    {"Ana picked 3 plums, 8 figs and 5 plums. How many plums did she pick?", "3 + 5"},
		"gains and losses":         {"Omar had twenty stamps. He lost 3 and bought 6 more. How many stamps does he have now?", "20 − 3 + 6"},
		"gain by another verb":     {"Omar grew 9 beets. He ate 2 of them and picked 4 more the next day. How many beets does he have now?", "9 − 2 + 4"},
		"gift to the owner":        {"Lia has 4 shells. Her aunt gave her 5 more. How many shells does Lia have now?", "4 + 5"},
		"passive gift":             {"Lia had 4 shells. She was given 5 shells. How many shells does she have now?", "4 + 5"},
		"cost of purchases":        {"Lia bought a pen for $3 and a book for $5. How much did she spend?", "3 + 5"},
		"unit price":               {"3 pens cost $6. How much do 5 pens cost?", "(6/3) × 5"},
		"price of one":             {"A book costs $12. How much do 5 books cost?", "5 × 12"},
		"sharing without the noun": {"Sam has 24 sweets and shares them equally among 6 friends. How many does each friend get?", "24/6"},
		"discount":                 {"A shirt costs $20. It is 25% off. What is the sale price?", "20(1 − 25%)"},
		"interest":                 {"Lia invests $400 at 3% per year. How much simple interest does she earn in 2 years?", "400 × 3% × 2"},
		"area":                     {"A rectangle is 5 cm long and 3 cm wide. What is its area?", "5 × 3"},
		"mean":                     {"What is the average of 4, 8 and 12?", "(4 + 8 + 12)/3"},
		"money":                    {"Lia had $20. She spent $7.50. How much money does she have left?", "20 − 7.5"},
		"initial amount":           {"Kai gave away 6 cards. Now he has 10 cards. How many cards did he have at first?", "10 + 6"},
		"missing change":           {"Kai had 15 grapes. He ate some. Now he has 9 grapes. How many grapes did he eat?", "15 − 9"},
		"difference":               {"Kai read 14 pages. Lia read 9 pages. How many more pages did Kai read than Lia?", "14 − 9"},
		"comparison":               {"Kai has 8 coins. Lia has 3 fewer coins than Kai. How many coins does Lia have?", "8 − 3"},
		"inverted comparison":      {"Kai has 8 coins. He has 3 fewer coins than Lia. How many coins does Lia have?", "8 + 3"},
		"multiple":                 {"Kai has 8 coins. Lia has 3 times as many coins as Kai. How many coins does Lia have?", "3 × 8"},
		"rest":                     {"A farm has 30 hens. 12 are brown and the rest are white. How many hens are white?", "30 − 12"},
		"shortfall":                {"Lia needs 50 beads. She already has 35 beads. How many more beads does she need?", "50 − 35"},
		"equal groups":             {"Each crate holds 8 melons. Omar has 5 crates. How many melons does he have?", "5 × 8"},
		"price":                    {"Each pen costs $3. How much do 7 pens cost?", "7 × 3"},
		"number of groups":         {"Omar has 40 melons. Each crate holds 8 melons. How many crates does he need?", "40/8"},
		"sharing":                  {"Ana shares 24 nuts equally among 6 friends. How many nuts does each friend get?", "24/6"},
	} {
		t.Run(name, func(t *testing.T) {
			if interpretation := Interpret(current.problem); interpretation == nil || interpretation.Expression.String() != current.expected {
				t.Errorf("interpretation = %+v, expected %s", interpretation, current.expected)
			}
		})
	}
}

func TestInterpretDeclines(t *testing.T) {
	for name, problem := range map[string]string{
		"remainder":         "Omar has 41 melons. Each crate holds 8 melons. How many crates does he need?",
		"mixed units":       "Lia had 2 liters of juice. She drank 300 milliliters. How many milliliters are left?",
		"ambiguous pronoun": "Kai has 9 pens. Omar has 4 pens. He loses 2. How many pens does Kai have?",
		"unwritten number":  "Lia has 10 pears and buys 2 more. She eats half. How many pears does she have?",
		"vague loss":        "Lia has 5 boxes with 6 eggs in each box. She breaks a few. How many eggs does she have?",
		"unknown verb":      "Lia had 30 beads. She lost 4 beads. Then she smashed another 3. How many beads does she have left?",
		"unclear direction": "There are 12 birds in a tree. 5 birds fly in. How many birds are there now?",
		"negative result":   "Kai had 3 cards. He lost 5 cards. How many cards does he have left?",
		"not a question":    "Kai has 3 cards and Lia has 5.",
	} {
		t.Run(name, func(t *testing.T) {
			if interpretation := Interpret(problem); interpretation != nil {
				t.Errorf("interpretation = %s, expected none", interpretation.Expression)
			}
		})
	}
}

func FuzzInterpret(f *testing.F) {
	f.Add("Omar had twenty stamps. He lost 3 and bought 6 more. How many stamps does he have now?")
	f.Add("Kai has 8 coins. Lia has 3 times as many coins as Kai. How many coins does Lia have?")
	f.Add("If 24 nuts go into groups of 6 for $2 each, how many groups are there?")
	f.Fuzz(func(t *testing.T, text string) {
		if interpretation := Interpret(text); interpretation != nil && (interpretation.Expression == nil) == (interpretation.Equations == nil) {
			t.Errorf("Interpret(%q) = %+v, expected either an expression or equations", text, interpretation)
		}
	})
}
