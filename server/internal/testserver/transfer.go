package testserver

import (
	"encoding/json"
	"net/http"

	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

// ImportOption changes the options that accompany a spreadsheet.
type ImportOption = func(*api.ImportOptions)

// SubmitImportPreview sends a spreadsheet to the preview route.
func (c *Client) SubmitImportPreview(content []byte, options ...ImportOption) *Response {
	c.Server.T.Helper()
	return c.uploadSpreadsheet("/site-imports/preview", content, options)
}

// PreviewImport returns the preview of a readable spreadsheet.
func (c *Client) PreviewImport(content []byte, options ...ImportOption) api.ImportPreview {
	c.Server.T.Helper()
	return Decode[api.ImportPreview](c.SubmitImportPreview(content, options...), http.StatusOK)
}

// SubmitImport sends a spreadsheet to the import route.
func (c *Client) SubmitImport(content []byte, options ...ImportOption) *Response {
	c.Server.T.Helper()
	return c.uploadSpreadsheet("/site-imports", content, options)
}

// ImportSites imports a spreadsheet that the server accepts.
func (c *Client) ImportSites(content []byte, options ...ImportOption) api.ImportSummary {
	c.Server.T.Helper()
	return Decode[api.ImportSummary](c.SubmitImport(content, options...), http.StatusOK)
}

// ExportWorkbook returns the XLSX file of an export.
func (c *Client) ExportWorkbook(content api.ExportContent) []byte {
	c.Server.T.Helper()
	return c.Get("/site-exports?content=" + string(content)).RequireStatus(http.StatusOK).Body
}

func (c *Client) uploadSpreadsheet(path string, content []byte, options []ImportOption) *Response {
	c.Server.T.Helper()
	var importOptions api.ImportOptions
	for _, applyOption := range options {
		applyOption(&importOptions)
	}
	encodedOptions, err := json.Marshal(importOptions)
	require.NoError(c.Server.T, err)
	return c.Upload(http.MethodPost, path, map[string]string{"options": string(encodedOptions)}, "sites", content)
}
