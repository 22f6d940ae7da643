package guide

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"html/template"
	"regexp"
	"strings"

	"ascent/internal/localized"
)

var (
	//go:embed templates/*.gohtml
	templateFiles embed.FS
	//go:embed styles/theme.css
	themeStyles string
	//go:embed styles/base.css
	baseStyles string
	//go:embed styles/sections.css
	sectionStyles string

	// stylesheet has no line breaks: a browser would normalize them, and then compute another hash.
	stylesheet     = strings.Join(strings.Fields(themeStyles+baseStyles+sectionStyles), " ")
	stylesheetHash = sha256.Sum256([]byte(stylesheet))

	nonDialablePattern = regexp.MustCompile(`[^0-9+]`)

	templates = template.Must(template.New("").Funcs(template.FuncMap{
		"stylesheet":     func() template.CSS { return template.CSS(stylesheet) },
		"text":           func(en, zh string) localized.Text { return localized.Text{En: en, Zh: zh} },
		"formatLevel":    formatLevel,
		"formatPhoneURL": formatPhoneURL,
	}).ParseFS(templateFiles, "templates/*.gohtml"))
)

// ContentSecurityPolicy permits the pages' own stylesheet and images, and nothing else.
var ContentSecurityPolicy = "default-src 'none'; img-src 'self' data:; base-uri 'none'; form-action 'none'; " +
	"frame-ancestors 'none'; style-src 'sha256-" + base64.StdEncoding.EncodeToString(stylesheetHash[:]) + "'"

// formatPhoneURL returns a tel: URL. It is safe to mark as trusted, since it keeps only digits and "+" of phone.
func formatPhoneURL(phone string) template.URL {
	return template.URL("tel:" + nonDialablePattern.ReplaceAllString(phone, ""))
}

// Render returns the page as an HTML document.
func (p *Page) Render() ([]byte, error) {
	var document bytes.Buffer
	err := templates.ExecuteTemplate(&document, p.templateName, p)
	return document.Bytes(), err
}
