package httpapi

import (
	"context"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
)

func (s *Server) ListCertificates(ctx context.Context, _ ListCertificatesRequestObject) (ListCertificatesResponseObject, error) {
	certificates, err := s.Certificates.ListCertificates(ctx, getUserID(ctx))
	return ListCertificates200JSONResponse{Certificates: certificates}, err
}

func (s *Server) downloadCertificate(w http.ResponseWriter, r *http.Request) {
	image, err := s.renderSignedCertificate(r)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	_ = writeEncodedBody(w, "image/png", image) // An error means that the client has gone.
}

func (s *Server) renderSignedCertificate(r *http.Request) ([]byte, error) {
	if err := s.Signer.Verify(r.URL); err != nil {
		return nil, err
	}
	certificateID, err := parseIDParameter(r)
	if err != nil {
		return nil, err
	}
	return s.Certificates.RenderCertificate(r.Context(), certificateID)
}

// parseIDParameter serves the routes that the generated server does not handle.
func parseIDParameter(r *http.Request) (uuid.UUID, error) {
	id, err := uuid.Parse(chi.URLParam(r, "id"))
	if err != nil {
		return uuid.Nil, apperror.Invalid("id is not a UUID")
	}
	return id, nil
}
