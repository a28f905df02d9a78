{{define "header" -}}
<!doctype html>
<html lang="{{.Language}}" dir="{{if eq .Language "ar"}}rtl{{else}}ltr{{end}}" data-theme="{{.Theme}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Querent · {{.Text.emailTitle}}</title>
  <style nonce="{{.StyleNonce}}">{{template "style.css"}}</style>
</head>
<body>
<main>
  <header class="brand">
    <svg viewBox="0 0 40 40" aria-hidden="true">
      <rect width="40" height="40" rx="12"/>
      <circle cx="19" cy="19" r="8"/>
      <path d="m23 23 6 6"/>
    </svg>
    Querent
  </header>
{{- end}}

{{define "fieldError"}}
  {{- with .ErrorMessage}}<p class="message error" id="message" role="alert">{{.}}</p>{{end}}
{{- end}}

{{define "footer"}}
</main>
</body>
</html>
{{end}}
