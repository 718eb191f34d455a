// Command buildgazetteer reduces GeoNames' cities500.txt, read from standard input, to the
// compressed table that the gazetteer package embeds, written to standard output.
package main

import (
	"bufio"
	"compress/gzip"
	"errors"
	"fmt"
	"log"
	"os"
	"regexp"
	"slices"
	"strings"

	"fulmara/internal/textfold"
)

// Column indexes of the GeoNames table.
const (
	nameColumn           = 1
	alternateNamesColumn = 3
	latColumn            = 4
	lngColumn            = 5
	countryColumn        = 8
	admin2Column         = 11
	admin3Column         = 12
	populationColumn     = 14
	timeZoneColumn       = 17
	columnCount          = 19
)

var latinNamePattern = regexp.MustCompile(`^[a-z ]{4,}$`)

func main() {
	if err := convertTable(); err != nil {
		log.Fatal(err)
	}
}

func convertTable() error {
	output := gzip.NewWriter(os.Stdout)
	lines := bufio.NewScanner(os.Stdin)
	for lines.Scan() {
		columns := strings.Split(lines.Text(), "\t")
		if len(columns) != columnCount {
			return fmt.Errorf("row has %d columns, expected %d", len(columns), columnCount)
		}
		row := []string{
			columns[nameColumn], columns[countryColumn], columns[latColumn], columns[lngColumn],
			columns[populationColumn], columns[timeZoneColumn], getPostcodePrefix(columns),
			strings.Join(listSearchNames(columns), ","),
		}
		if _, err := fmt.Fprintln(output, strings.Join(row, "\t")); err != nil {
			return err
		}
	}
	return errors.Join(lines.Err(), output.Close())
}

// listSearchNames returns the folded name, then the folded alternate names in Latin script.
func listSearchNames(columns []string) []string {
	names := []string{strings.Join(textfold.SplitWords(columns[nameColumn]), " ")}
	for alternateName := range strings.SplitSeq(columns[alternateNamesColumn], ",") {
		name := strings.Join(textfold.SplitWords(alternateName), " ")
		if latinNamePattern.MatchString(name) && !slices.Contains(names, name) {
			names = append(names, name)
		}
	}
	return names
}

// getPostcodePrefix returns the two digits that start a French or Spanish locality's postcodes.
func getPostcodePrefix(columns []string) string {
	var areaCode string
	switch columns[countryColumn] {
	case "FR", "GP", "MQ", "GF", "RE":
		areaCode = strings.NewReplacer("2A", "20", "2B", "20").Replace(columns[admin2Column])
	case "ES":
		areaCode = columns[admin3Column]
	}
	return areaCode[:min(2, len(areaCode))]
}
