// Package gazetteer finds towns and time zones in an embedded extract of GeoNames
// (geonames.org, CC BY 4.0). tools/buildgazetteer/rebuild.sh rebuilds the extract.
package gazetteer

import (
	"bytes"
	"cmp"
	"compress/gzip"
	_ "embed"
	"errors"
	"fmt"
	"io"
	"math"
	"slices"
	"strconv"
	"strings"
	"sync"

	"fulmara/internal/geo"
)

//go:embed localities.tsv.gz
var compressedTable []byte

// Locality is a town or village.
type Locality struct {
	Name     string
	Country  string
	Position geo.Point

	population     int
	timeZone       string
	postcodePrefix string
	foldedName     string
}

// cell is a square of one degree.
type cell struct {
	lat, lng int
}

// searchName is one of the folded names of the locality at rowIndex.
type searchName struct {
	text     string
	rowIndex int32
}

type index struct {
	localities []Locality
	// searchNames is sorted. A map would take three times the memory.
	searchNames []searchName
	// byCell holds positions in localities.
	byCell map[cell][]int32
}

func (i *index) listRowsByName(text string) []int32 {
	position, _ := slices.BinarySearchFunc(i.searchNames, searchName{text: text}, compareSearchNames)
	var rowIndexes []int32
	for ; position < len(i.searchNames) && i.searchNames[position].text == text; position++ {
		rowIndexes = append(rowIndexes, i.searchNames[position].rowIndex)
	}
	return rowIndexes
}

func compareSearchNames(first, second searchName) int {
	return cmp.Or(strings.Compare(first.text, second.text), cmp.Compare(first.rowIndex, second.rowIndex))
}

var getIndex = sync.OnceValue(func() *index {
	loaded, err := loadIndex()
	if err != nil {
		panic(fmt.Errorf("load embedded gazetteer: %w", err))
	}
	return loaded
})

// Preload builds the index, which the first lookup would otherwise wait for.
func Preload() {
	getIndex()
}

func loadIndex() (*index, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressedTable))
	if err != nil {
		return nil, err
	}
	table, err := io.ReadAll(reader)
	if err != nil {
		return nil, err
	}
	rowCount := bytes.Count(table, []byte("\n"))
	loaded := &index{
		localities:  make([]Locality, 0, rowCount),
		searchNames: make([]searchName, 0, 3*rowCount),
		byCell:      map[cell][]int32{},
	}
	var rowIndex int32
	for line := range strings.Lines(string(table)) {
		locality, names, err := parseRow(strings.Split(strings.TrimSuffix(line, "\n"), "\t"))
		if err != nil {
			return nil, fmt.Errorf("parse row %d: %w", rowIndex, err)
		}
		loaded.localities = append(loaded.localities, locality)
		for _, name := range names {
			loaded.searchNames = append(loaded.searchNames, searchName{text: name, rowIndex: rowIndex})
		}
		key := getCell(locality.Position)
		loaded.byCell[key] = append(loaded.byCell[key], rowIndex)
		rowIndex++
	}
	slices.SortFunc(loaded.searchNames, compareSearchNames)
	return loaded, nil
}

func parseRow(columns []string) (locality Locality, searchNames []string, err error) {
	lat, latError := strconv.ParseFloat(columns[2], 64)
	lng, lngError := strconv.ParseFloat(columns[3], 64)
	population, populationError := strconv.Atoi(columns[4])
	searchNames = strings.Split(columns[7], ",")
	locality = Locality{
		Name:           columns[0],
		Country:        columns[1],
		Position:       geo.Point{Lat: lat, Lng: lng},
		population:     population,
		timeZone:       columns[5],
		postcodePrefix: columns[6],
		foldedName:     searchNames[0],
	}
	return locality, searchNames, errors.Join(latError, lngError, populationError)
}

func getCell(position geo.Point) cell {
	return cell{lat: int(math.Floor(position.Lat)), lng: int(math.Floor(position.Lng)+720) % 360}
}
