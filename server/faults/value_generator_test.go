//go:build faults

package faults

import (
	"maps"
	"math"
	"math/rand/v2"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"fulmara/internal/testserver"
)

var (
	specialTexts = []string{
		"", " ", "a\x00b", "line\r\nBcc: x@example.com", "<script>alert(1)</script>", "100%_\\", "=1+1",
		"'; DROP TABLE sites; --", "{{.Name}} ? @name $1", "⚡🏠 Ω é", "FR",
	}
	invalidValues = []any{
		nil, true, -1, 0.5, 1e308, -1e308, int64(math.MaxInt64), "text", strings.Repeat("x", 5000),
		[]any{nil}, map[string]any{"unexpected": 1}, "2027-02-30", uuid.Nil,
	}
)

// valueGenerator builds random JSON values from schemas, favoring their limits.
type valueGenerator struct {
	random *rand.Rand
	now    time.Time
	// idsByResource holds existing ids under a word of the field names and paths that take them.
	idsByResource map[string][]uuid.UUID
	// invalidRate is the probability that a value ignores its schema.
	invalidRate float64
	// limitRate is the probability that a value is unusual but within its schema's type.
	limitRate float64
}

func pickElement[T any](random *rand.Rand, elements []T) T {
	return elements[random.IntN(len(elements))]
}

func (g valueGenerator) generateValue(name string, schema *openapi3.Schema) any {
	isLimit := g.random.Float64() < g.limitRate
	switch {
	case g.random.Float64() < g.invalidRate:
		return pickElement(g.random, invalidValues)
	case len(schema.Enum) > 0:
		return pickElement(g.random, schema.Enum)
	case len(schema.OneOf) > 0 && len(schema.Properties) > 0:
		object := g.generateObject(schema)
		maps.Copy(object, g.generateObject(pickElement(g.random, schema.OneOf).Value))
		return object
	case len(schema.OneOf)+len(schema.AnyOf)+len(schema.AllOf) > 0:
		return g.generateValue(name, pickElement(g.random, slices.Concat(schema.OneOf, schema.AnyOf, schema.AllOf)).Value)
	case schema.Type.Is(openapi3.TypeBoolean):
		return g.random.IntN(2) == 0
	case schema.Type.Is(openapi3.TypeInteger):
		return math.Ceil(g.generateNumber(name, schema, isLimit))
	case schema.Type.Is(openapi3.TypeNumber):
		return g.generateNumber(name, schema, isLimit)
	case schema.Type.Is(openapi3.TypeString):
		return g.generateString(name, schema, isLimit)
	case schema.Type.Is(openapi3.TypeArray):
		return g.generateArray(name, schema)
	default:
		return g.generateObject(schema)
	}
}

func (g valueGenerator) generateNumber(name string, schema *openapi3.Schema, isLimit bool) float64 {
	low, high := -1e15, 1e15
	if schema.Min != nil {
		low = *schema.Min
	}
	if schema.Max != nil {
		high = *schema.Max
	}
	switch {
	case isLimit:
		return pickElement(g.random, []float64{low, math.Nextafter(low, high), high})
	case name == "version":
		return 1
	default:
		low, high = max(low, -50), min(high, 50)
		return low + g.random.Float64()*(high-low)
	}
}

func (g valueGenerator) generateString(name string, schema *openapi3.Schema, isLimit bool) string {
	instant := g.now
	if isLimit {
		instant = pickElement(g.random, []time.Time{{}, time.Date(9999, 12, 31, 23, 59, 59, 0, time.UTC), g.now.AddDate(-30, 0, 0)})
	}
	switch {
	case schema.Format == "uuid":
		return g.generateID(name).String()
	case schema.Format == "date":
		return instant.Format(time.DateOnly)
	case schema.Format == "date-time":
		return instant.Format(time.RFC3339)
	case isLimit && schema.MaxLength != nil && g.random.IntN(4) == 0:
		return strings.Repeat("é", int(*schema.MaxLength))
	case isLimit:
		return pickElement(g.random, specialTexts)
	case schema.Format == "email-address":
		return "someone@example.com"
	case strings.HasSuffix(strings.ToLower(name), "password"):
		return testserver.Password
	default:
		return "Ordinary text"
	}
}

func (g valueGenerator) generateID(name string) uuid.UUID {
	candidates := []uuid.UUID{uuid.New()}
	for _, resource := range slices.Sorted(maps.Keys(g.idsByResource)) {
		if strings.Contains(strings.ToLower(name), resource) {
			candidates = append(candidates, slices.Repeat(g.idsByResource[resource], 8)...)
		}
	}
	return pickElement(g.random, candidates)
}

func (g valueGenerator) generateArray(name string, schema *openapi3.Schema) []any {
	items := make([]any, int(schema.MinItems)+g.random.IntN(3))
	for index := range items {
		items[index] = g.generateValue(name, schema.Items.Value)
	}
	return items
}

func (g valueGenerator) generateObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if name == "version" || slices.Contains(schema.Required, name) || g.random.IntN(3) == 0 {
			object[name] = g.generateValue(name, schema.Properties[name].Value)
		}
	}
	return object
}
