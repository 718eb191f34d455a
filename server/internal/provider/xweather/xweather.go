// Package xweather reads ground strikes from the lightning endpoint of Vaisala Xweather.
package xweather

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"net/url"
	"slices"
	"strconv"
	"time"

	"golang.org/x/sync/errgroup"

	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/config"
	"fulmara/internal/geo"
	"fulmara/internal/provider"
)

const (
	// The radius and page size are the limits of standard access.
	queryRadiusKm        = 100
	pageSize             = 1000
	maxStrikesPerQuery   = 200_000
	maxConcurrentQueries = 8
)

// Client is a provider.LightningSource.
type Client struct {
	Config config.Xweather
	Clock  clock.Clock
}

// Description implements provider.LightningSource.
func (c Client) Description() provider.Description {
	return provider.Description{
		Name: "xweather", Label: "Vaisala Xweather",
		Attribution: "Powered by Vaisala Xweather", AttributionURL: "https://www.xweather.com/",
		Area: c.Config.Area, AccuracyM: c.Config.AccuracyM, PollInterval: c.Config.PollInterval,
	}
}

// History implements provider.LightningSource.
func (c Client) History() time.Duration {
	return c.Config.History
}

// FetchStrikes implements provider.LightningSource. A failed query stops the others only when they
// would fail for the same reason.
func (c Client) FetchStrikes(ctx context.Context, siteAreas []provider.Circle, startTime time.Time) ([]api.WeatherEventInput, error) {
	centers := chooseQueryCenters(siteAreas)
	strikesByQuery, queryErrors := make([][]api.WeatherEventInput, len(centers)), make([]error, len(centers))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentQueries)
	for index, center := range centers {
		group.Go(func() error {
			strikes, err := c.fetchCircle(ctx, center, startTime)
			strikesByQuery[index], queryErrors[index] = strikes, err
			if errors.Is(err, provider.ErrUnauthorized) || errors.Is(err, provider.ErrThrottled) {
				return err
			}
			return nil
		})
	}
	accountError := group.Wait()
	return slices.Concat(strikesByQuery...), cmp.Or(accountError, cmp.Or(queryErrors...))
}

// chooseQueryCenters covers every area with few queries, because each query is billed.
func chooseQueryCenters(siteAreas []provider.Circle) []geo.Point {
	var centers []geo.Point
	for _, area := range siteAreas {
		isCovered := slices.ContainsFunc(centers, func(center geo.Point) bool {
			return geo.ComputeDistanceM(center, area.Center)+area.RadiusM <= queryRadiusKm*1000
		})
		if !isCovered {
			centers = append(centers, area.Center)
		}
	}
	return centers
}

func (c Client) fetchCircle(ctx context.Context, center geo.Point, startTime time.Time) ([]api.WeatherEventInput, error) {
	var strikes []api.WeatherEventInput
	for len(strikes) < maxStrikesPerQuery {
		var body envelope
		if _, err := provider.FetchJSON(ctx, c.buildRequest(center, startTime, len(strikes)), &body); err != nil {
			return strikes, err
		}
		for _, record := range body.Records {
			strikes = append(strikes, convertRecord(record))
		}
		if err := body.findError(); err != nil || len(body.Records) < pageSize {
			return strikes, err
		}
	}
	return strikes, fmt.Errorf("%w: over %d strikes around %v", provider.ErrMalformed, maxStrikesPerQuery, center)
}

func (c Client) buildRequest(center geo.Point, startTime time.Time, skipCount int) provider.Request {
	period := min(c.Clock.Now().Sub(startTime), c.Config.History)
	return provider.Request{
		URL: c.Config.URL + "/lightning/" + provider.FormatDegrees(center.Lat) + "," + provider.FormatDegrees(center.Lng),
		Query: url.Values{
			"client_id":     {c.Config.ClientID},
			"client_secret": {c.Config.ClientSecret},
			"radius":        {fmt.Sprintf("%dkm", queryRadiusKm)},
			"filter":        {"cg"},
			"from":          {fmt.Sprintf("-%.0fminutes", math.Ceil(period.Minutes()))},
			"to":            {"now"},
			// Newest first, a strike that arrives between two pages repeats a record and skips none.
			"sort":  {"dt:-1"},
			"limit": {strconv.Itoa(pageSize)},
			"skip":  {strconv.Itoa(skipCount)},
		},
	}
}
