package siteimport_test

import (
	"bytes"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"fulmara/internal/api"
)

func assertFilesReadLikeTheCleanFile(t *testing.T, filesByName map[string][]byte) {
	admin := createAdmin(t)
	expectedRows := listOutcomes(admin.PreviewImport(cleanFile))
	for name, content := range filesByName {
		require.NotEqual(t, cleanFile, content, name)

		preview := admin.PreviewImport(content)

		assert.Equal(t, expectedRows, listOutcomes(preview), name)
		assert.Empty(t, preview.Questions, name)
	}
}

func encodeText(t *testing.T, textEncoding encoding.Encoding, content []byte) []byte {
	encoded, err := textEncoding.NewEncoder().Bytes(content)
	require.NoError(t, err)
	return encoded
}

func TestCleanFilePreviewsEachOfItsValues(t *testing.T) {
	preview := createAdmin(t).PreviewImport(cleanFile)

	assert.Equal(t, api.ImportSummary{CreatedSiteCount: 3, CreatedInstallationCount: 3}, preview.Summary)
	assert.Equal(t, api.ImportSite{
		Name: "Château d’eau", ExternalReference: new("A-1"), Address: "3 rue des Prés, 01000 Bourg-en-Bresse",
		Lat: new(46.2075), Lng: new(5.2275), LocationPrecision: new(api.LocationPrecisionExact),
		CustomerName: new("Régie des eaux"), HeightM: new(32.5),
	}, preview.Rows[0].Site)
	assert.Equal(t, api.InstallationTypeEseRod, preview.Rows[0].Installation.Type)
	assert.Equal(t, "2027-03-24", preview.Rows[0].Installation.LastInspectionOn.String())
}

func TestEachSeparatorReadsLikeTheCleanFile(t *testing.T) {
	assertFilesReadLikeTheCleanFile(t, map[string][]byte{
		"semicolon":          splitCleanFile().encodeCSV(t, ';'),
		"tab":                splitCleanFile().encodeCSV(t, '\t'),
		"declared separator": slices.Concat(joinLines("sep=;"), splitCleanFile().encodeCSV(t, ';')),
		"padded cells":       replaceText(cleanFile, ",", " , "),
		"CRLF":               replaceText(cleanFile, "\n", "\r\n"),
		"CR":                 replaceText(cleanFile, "\n", "\r"),
	})
}

func TestEachEncodingReadsLikeTheCleanFile(t *testing.T) {
	lateAccentFile := slices.Concat(joinLines(strings.Repeat("List of sites ", 1000)), cleanFile)
	assertFilesReadLikeTheCleanFile(t, map[string][]byte{
		"UTF-8 with BOM":                  encodeText(t, unicode.UTF8BOM, cleanFile),
		"UTF-8 with a late accent":        lateAccentFile,
		"UTF-8 with decomposed accents":   norm.NFD.Bytes(cleanFile),
		"UTF-16LE":                        encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), cleanFile),
		"UTF-16LE without BOM":            encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM), cleanFile),
		"UTF-16BE":                        encodeText(t, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), cleanFile),
		"Windows-1252":                    encodeText(t, charmap.Windows1252, cleanFile),
		"Windows-1252 with a late accent": encodeText(t, charmap.Windows1252, lateAccentFile),
	})
}

func TestEachNumberNotationReadsLikeTheCleanFile(t *testing.T) {
	centimeterFile := splitCleanFile().withValues("Height (m)", "3250", "1200", "825").encodeCSV(t, ',')
	assertFilesReadLikeTheCleanFile(t, map[string][]byte{
		"decimal commas":        replaceText(splitCleanFile().encodeCSV(t, ';'), ".", ","),
		"quoted decimal commas": splitCleanFile().withValues("Height (m)", "32,5", "12", "8,250").encodeCSV(t, ','),
		"units in cells":        splitCleanFile().withValues("Height (m)", "32.5 m", "12m", "825 cm").encodeCSV(t, ','),
		"unit in the header":    replaceText(centimeterFile, "(m)", "(cm)"),
		"row of units":          replaceText(centimeterFile, " (m)", "", "inspection\n", "inspection\n,,,,,°,°,,[cm],,\n"),
	})
}

func TestEachCoordinateNotationReadsLikeTheCleanFile(t *testing.T) {
	assertFilesReadLikeTheCleanFile(t, map[string][]byte{
		"degrees, minutes and seconds": splitCleanFile().
			withValues("Latitude", `46°12'27"N`, "45° 40' 3'' N", "N 48° 22′ 57″").
			withValues("Longitude", `5°13'39"E`, "4° 54' 9'' E", "O 4° 29′ 6″").encodeCSV(t, ','),
		"unquoted seconds mark": replaceText(cleanFile, "46.2075", `46°12'27"N`),
		"one column": replaceText(splitCleanFile().encodeCSV(t, ';'),
			"Latitude;Longitude", "GPS", "46.2075;", "46.2075,", "45.6675;", "45.6675, ", "48.3825;", "48.3825 "),
	})
}

func TestEachDateSpellingReadsLikeTheCleanFile(t *testing.T) {
	encodeDates := func(dates ...string) []byte {
		return splitCleanFile().withValues("Last inspection", dates...).encodeCSV(t, ',')
	}
	assertFilesReadLikeTheCleanFile(t, map[string][]byte{
		"day first":        encodeDates("24/03/2027", "02/05/2027", "15/12/2026"),
		"month first":      encodeDates("3/24/27", "5/2/27", "12/15/26"),
		"ISO with a time":  encodeDates("2027-03-24T08:00:00Z", "2027-05-02 00:00:00", "2026-12-15T23:30"),
		"Excel day counts": encodeDates("46470", "46509", "46371"),
		"month names":      encodeDates("24 mars 2027", "2 de mayo de 2027", "Dec 15, 2026"),
	})
}

func TestHeadersInEachLanguageAndCaseReadLikeTheCleanFile(t *testing.T) {
	encodeHeaders := func(headers string) []byte { return splitCleanFile().withHeaders(headers).encodeCSV(t, ',') }
	assertFilesReadLikeTheCleanFile(t, map[string][]byte{
		"upper case": encodeHeaders("SITE NAME,REFERENCE,ADDRESS,POSTCODE,TOWN,LATITUDE,LONGITUDE,CUSTOMER,HEIGHT,INSTALLATION TYPE,LAST INSPECTION"),
		"snake case": encodeHeaders("site_name,ref,street,zip_code,city,lat,lon,client_name,height_m,type,last_inspection_date"),
		"French":     encodeHeaders("Nom du site,Référence,Adresse,Code postal,Ville,Latitude,Longitude,Client,Hauteur,Type de paratonnerre,Dernière vérification"),
		"Spanish":    encodeHeaders("Nombre,Referencia,Dirección,Código postal,Municipio,Latitud,Longitud,Cliente,Altura,Tipo de pararrayos,Última revisión"),
		"Portuguese": encodeHeaders("Nome,Referência,Morada,Código postal,Concelho,Latitude,Longitude,Cliente,Altura,Tipo de para-raios,Última inspeção"),
	})
}

func TestEachLayoutReadsLikeTheCleanFile(t *testing.T) {
	lines := bytes.SplitAfter(cleanFile, []byte("\n"))
	assertFilesReadLikeTheCleanFile(t, map[string][]byte{
		"title rows":         slices.Concat(joinLines("Our sites,,", "Customer,All", ""), cleanFile),
		"group row":          slices.Concat(joinLines("Site,,,,,Position,,,,Installation,"), cleanFile),
		"empty rows":         replaceText(cleanFile, "\n", "\n\n,,,,,,,,,,\n"),
		"empty first column": slices.Concat([]byte(","), replaceText(cleanFile, "\n", "\n,")),
		"repeated header":    slices.Concat(lines[0], lines[1], lines[0], lines[2], lines[3]),
	})
}

func TestPostcodeKeepsItsLeadingZero(t *testing.T) {
	assertFilesReadLikeTheCleanFile(t, map[string][]byte{
		"saved as a number":  replaceText(cleanFile, "01000", "1000"),
		"saved as a decimal": replaceText(cleanFile, "01000", "1000.0", "69960", "69960.0"),
		"saved as a formula": replaceText(cleanFile, "01000", `="01000"`),
	})
}

func TestFourDigitPostcodeGetsNoZeroInACountryThatHasFourDigits(t *testing.T) {
	preview := createAdmin(t).PreviewImport(joinLines("Name,Postcode,Town", "Depot,1003,Lausanne"))

	assert.Equal(t, "1003 Lausanne", preview.Rows[0].Site.Address)
}
