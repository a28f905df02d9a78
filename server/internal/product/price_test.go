package product

import (
	"strings"
	"testing"
)

func TestParsePriceReadsSpreadsheetFormats(t *testing.T) {
	cases := []struct{ price, currency, expected string }{
		{"64", "usd", "64.00 USD"},
		{"64.5", "", "64.50 "},
		{"64,50", "EUR", "64.50 EUR"},
		{".5", "USD", "0.50 USD"},
		{"1,299.00", "USD", "1299.00 USD"},
		{"1.299,00 €", "", "1299.00 EUR"},
		{"1\u00a0299,00", "€", "1299.00 EUR"},
		{"CHF 1'299.00", "", "1299.00 CHF"},
		{"$64.00", "CAD", "64.00 CAD"},
		{"12,800", "JPY", "12800.00 JPY"},
		{"6.45E+01", "USD", "64.50 USD"},
		{"1,299e3", "EUR", "1299.00 EUR"},
		{"19.989999999999998", "USD", "19.99 USD"},
		{"64.5000", "USD", "64.50 USD"},
		{"", "USD", " "},
	}
	for _, testCase := range cases {
		t.Run(testCase.price, func(t *testing.T) {
			amount, code, err := parsePrice(testCase.price, testCase.currency)
			if err != nil || amount+" "+code != testCase.expected {
				t.Errorf("parsePrice = %q, %q, %v; expected %q", amount, code, err, testCase.expected)
			}
		})
	}
}

func TestParsePriceNamesTheCauseOfARejection(t *testing.T) {
	cases := []struct{ price, currency, expectedMessage string }{
		{"1.299", "EUR", "ambiguous"},
		{"1,299", "", "ambiguous"},
		{"64.5678", "USD", "two decimals"},
		{"-5", "USD", "non-negative"},
		{"free", "USD", "non-negative"},
		{"5k", "USD", "non-negative"},
		{"$64", "", "ISO 4217"},
		{"64", "dollars", "ISO 4217"},
		{"€64", "USD", "differs"},
	}
	for _, testCase := range cases {
		t.Run(testCase.price, func(t *testing.T) {
			if _, _, err := parsePrice(testCase.price, testCase.currency); err == nil || !strings.Contains(err.Error(), testCase.expectedMessage) {
				t.Errorf("error = %v, expected %q", err, testCase.expectedMessage)
			}
		})
	}
}

func FuzzParsePrice(f *testing.F) {
	f.Add("1.299,00 €", "EUR")
	f.Fuzz(func(t *testing.T, price, currency string) {
		amount, code, err := parsePrice(price, currency)
		if err != nil {
			return
		}
		if reparsed, _, err := parsePrice(amount, code); err != nil || reparsed != amount {
			t.Errorf("amount %q parses again as %q, %v", amount, reparsed, err)
		}
	})
}
