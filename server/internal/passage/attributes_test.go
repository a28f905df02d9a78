package passage

import "testing"

func TestAttributeWordIsToldFromAModifier(t *testing.T) {
	for _, test := range []struct {
		name, query string
		expected    bool
	}{
		{"after how", "how cold is Oslo", true},
		{"after a pronoun, before an added subject", "is it cold Oslo", true},
		{"at the end", "is Oslo cold", true},
		{"before a noun", "how to make cold brew", false},
	} {
		t.Run(test.name, func(t *testing.T) {
			if isAttribute := findAttribute(test.query, "cold") != nil; isAttribute != test.expected {
				t.Errorf("isAttribute = %v, expected %v", isAttribute, test.expected)
			}
		})
	}
}
