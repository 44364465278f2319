package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"

	"github.com/go-chi/chi/v5"

	"sankalp.org/server/internal/apperror"
)

func (s *Server) GetMediaReference(_ context.Context, request GetMediaReferenceRequestObject) (GetMediaReferenceResponseObject, error) {
	file, err := s.MediaFiles.GetFile(request.Sha256)
	return GetMediaReference200JSONResponse(s.Signer.SignFile(file)), err
}

func (s *Server) UploadMedia(_ context.Context, request UploadMediaRequestObject) (UploadMediaResponseObject, error) {
	part, err := request.Body.NextRawPart()
	if err != nil || part.FormName() != "file" {
		return nil, apperror.Invalid(`the first part of the form must be named "file"`)
	}
	file, err := s.MediaFiles.Save(part)
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, apperror.Invalid("the form ends inside the file")
	}
	return UploadMedia200JSONResponse(s.Signer.SignFile(file)), err
}

func (s *Server) downloadMedia(w http.ResponseWriter, r *http.Request) {
	if err := s.Signer.Verify(r.URL); err != nil {
		s.writeError(w, r, err)
		return
	}
	file, err := s.MediaFiles.GetFile(chi.URLParam(r, "sha256"))
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", file.ContentType)
	w.Header().Set("X-Content-Type-Options", "nosniff")
	w.Header().Set("Cache-Control", "public, max-age=604800, immutable")
	http.ServeFile(w, r, s.MediaFiles.GetPath(file)) //nolint:gosec // GetFile accepts only a hash.
}
