package httpapi

// TransferHandlers serves spreadsheet import and export.
type TransferHandlers struct{}
