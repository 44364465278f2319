package httpapi

import (
	"embed"
	"html/template"
	"net/http"
)

//go:embed pages/*.html
var pageFiles embed.FS

func (s *Server) servePage(fileName string) http.HandlerFunc {
	page := template.Must(template.ParseFS(pageFiles, "pages/layout.html", "pages/"+fileName))
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'")
		if err := page.Execute(w, s.ContactEmail); err != nil {
			s.Logger.WarnContext(r.Context(), "write page", "fileName", fileName, "error", err)
		}
	}
}
