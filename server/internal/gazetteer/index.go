// Package gazetteer finds towns and time zones in an embedded extract of GeoNames
// (geonames.org, CC BY 4.0). tools/buildgazetteer/rebuild.sh rebuilds the extract.
package gazetteer

import (
	"bytes"
	"compress/gzip"
	_ "embed"
	"errors"
	"fmt"
	"io"
	"math"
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

type index struct {
	localities []Locality
	// Both maps hold positions in localities.
	byName map[string][]int32
	byCell map[cell][]int32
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
		localities: make([]Locality, 0, rowCount),
		byName:     make(map[string][]int32, 2*rowCount),
		byCell:     map[cell][]int32{},
	}
	var rowIndex int32
	for line := range strings.Lines(string(table)) {
		locality, names, err := parseRow(strings.Split(strings.TrimSuffix(line, "\n"), "\t"))
		if err != nil {
			return nil, fmt.Errorf("parse row %d: %w", rowIndex, err)
		}
		loaded.localities = append(loaded.localities, locality)
		for _, name := range names {
			loaded.byName[name] = append(loaded.byName[name], rowIndex)
		}
		key := getCell(locality.Position)
		loaded.byCell[key] = append(loaded.byCell[key], rowIndex)
		rowIndex++
	}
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
