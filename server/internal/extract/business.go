package extract

import (
	"regexp"
	"slices"
	"strings"
)

// businessTypeSuffixes end the names of schema.org's LocalBusiness and its subtypes.
var businessTypeSuffixes = strings.Fields(`Business Store Shop Restaurant Establishment Salon Agency Agent Contractor
	Dealer Center Clinic Club Office Station Resort Rental Repair Hotel Motel Hostel Campground BedAndBreakfast Bakery
	BarOrPub Brewery Distillery Winery Dentist Physician Pharmacy Optician Hospital VeterinaryCare Attorney Notary
	Electrician Plumber Locksmith HousePainter MovingCompany Florist DaySpa TattooParlor ExerciseGym ChildCare Library
	SelfStorage AutoWash DryCleaningOrLaundry BankOrCreditUnion ArtGallery MovieTheater BowlingAlley GolfCourse
	AnimalShelter ProfessionalService LegalService FinancialService AccountingService EmergencyService`)

var wordBoundaryInTypeName = regexp.MustCompile(`([a-z])([A-Z])`)

// Business is the schema.org LocalBusiness that a page describes. Every field but Name can be empty.
type Business struct {
	Name, Category, Address, Phone string
}

// findBusiness returns the first business with a phone number, or else the first.
func findBusiness(items []item) *Business {
	var first *Business
	for _, item := range items {
		typeName := item.findType(businessTypeSuffixes...)
		if typeName == "" || item.getString("name") == "" {
			continue
		}
		business := &Business{
			Name:     truncateText(item.getString("name"), maxTitleLength),
			Category: formatCategory(typeName),
			Address:  truncateText(formatAddress(item), maxTitleLength),
			Phone:    strings.TrimPrefix(item.getString("telephone"), "tel:"),
		}
		if business.Phone != "" {
			return business
		}
		if first == nil {
			first = business
		}
	}
	return first
}

// formatCategory turns "HardwareStore" into "Hardware store".
func formatCategory(typeName string) string {
	if typeName == "LocalBusiness" {
		return ""
	}
	words := wordBoundaryInTypeName.ReplaceAllString(typeName, "$1 $2")
	return words[:1] + strings.ToLower(words[1:])
}

func formatAddress(business item) string {
	addresses := business.listItems("address")
	if len(addresses) == 0 {
		return business.getString("address")
	}
	parts := []string{addresses[0].getString("streetAddress"), addresses[0].getString("addressLocality"), addresses[0].getString("addressRegion")}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}
