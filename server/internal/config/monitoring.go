package config

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"fulmara/internal/geo"
)

// Monitoring holds the settings of the lightning and forecast sources.
type Monitoring struct {
	IngestSources IngestSources `env:"INGEST_SOURCES"`
	Xweather      Xweather      `envPrefix:"XWEATHER_"`
	METNorway     METNorway     `envPrefix:"MET_NORWAY_"`
	OpenMeteo     OpenMeteo     `envPrefix:"OPEN_METEO_"`
}

// Xweather is enabled by its credentials.
type Xweather struct {
	ClientID     string        `env:"CLIENT_ID"`
	ClientSecret string        `env:"CLIENT_SECRET"`
	URL          string        `env:"URL" envDefault:"https://data.api.xweather.com"`
	Area         geo.Area      `env:"AREA" envDefault:"-90,-180,90,180"`
	AccuracyM    float64       `env:"ACCURACY_M" envDefault:"1000"`
	PollInterval time.Duration `env:"POLL_INTERVAL" envDefault:"1m"`
	// History is how far back the subscription can query.
	History time.Duration `env:"HISTORY" envDefault:"5m"`
}

// Validate refuses settings with which strikes would be lost.
func (x Xweather) Validate() error {
	switch {
	case (x.ClientID == "") != (x.ClientSecret == ""):
		return errors.New("XWEATHER_CLIENT_ID and XWEATHER_CLIENT_SECRET must be set together")
	case x.AccuracyM <= 0:
		return fmt.Errorf("XWEATHER_ACCURACY_M must be positive, not %v", x.AccuracyM)
	case x.History < 5*time.Minute || x.History > 24*time.Hour:
		return fmt.Errorf("XWEATHER_HISTORY must be from 5m to 24h, not %s", x.History)
	case x.PollInterval < 10*time.Second || x.PollInterval > 3*time.Minute:
		return fmt.Errorf("XWEATHER_POLL_INTERVAL must be from 10s to 3m, not %s", x.PollInterval)
	default:
		return nil
	}
}

// METNorway is enabled by Contact, which its terms require in the User-Agent header.
type METNorway struct {
	Contact string `env:"CONTACT"`
	URL     string `env:"URL" envDefault:"https://api.met.no"`
}

// OpenMeteo is enabled by APIKey, and then replaces MET Norway.
type OpenMeteo struct {
	APIKey string `env:"API_KEY"`
	URL    string `env:"URL" envDefault:"https://customer-api.open-meteo.com"`
}

// IngestSource describes a lightning feed that posts to the ingest route under Name.
type IngestSource struct {
	Name              string   `json:"name"`
	Label             string   `json:"label"`
	Area              geo.Area `json:"area"`
	AccuracyM         float64  `json:"accuracyM"`
	ExpectedIntervalS int      `json:"expectedIntervalS"`
	Attribution       string   `json:"attribution"`
	AttributionURL    string   `json:"attributionUrl"`
}

// IngestSources is written as a JSON array.
type IngestSources []IngestSource

// UnmarshalText implements encoding.TextUnmarshaler.
func (s *IngestSources) UnmarshalText(text []byte) error {
	decoder := json.NewDecoder(bytes.NewReader(text))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode((*[]IngestSource)(s)); err != nil {
		return fmt.Errorf("decode INGEST_SOURCES: %w", err)
	}
	for index, source := range *s {
		if source.Name == "" || source.Area == (geo.Area{}) || source.AccuracyM <= 0 || source.ExpectedIntervalS <= 0 {
			return fmt.Errorf("INGEST_SOURCES[%d] needs a name, an area, and a positive accuracyM and expectedIntervalS", index)
		}
	}
	return nil
}
