package httpapi

import (
	"context"

	"fulmara/internal/api"
	"fulmara/internal/optional"
	"fulmara/internal/picture"
)

// UploadPhoto implements POST /photos.
func (h FieldworkHandlers) UploadPhoto(ctx context.Context, request UploadPhotoRequestObject) (UploadPhotoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	upload, err := picture.ReadUpload(request.Body)
	if err != nil {
		return nil, err
	}
	photo, isRepeat, err := h.Photos.UploadPhoto(ctx, actor, request.Params, upload)
	if isRepeat {
		return UploadPhoto200JSONResponse(photo), err
	}
	return UploadPhoto201JSONResponse(photo), err
}

// DownloadPhoto implements GET /photos/{id}.
func (h FieldworkHandlers) DownloadPhoto(ctx context.Context, request DownloadPhotoRequestObject) (DownloadPhotoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	reader, err := h.Photos.OpenPhoto(ctx, actor, request.ID, optional.GetOr(request.Params.Size, api.PhotoSizeFull))
	if err != nil {
		return nil, err
	}
	return DownloadPhoto200ImageJpegResponse{Body: reader, ContentLength: reader.Size()}, nil
}
