<!doctype html>
<html lang="{{.Locale}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="#0A0A0F">
<link rel="icon" href="data:,">
<title>{{.Heading}} · Klasno</title>
<style>{{template "styles.css"}}</style>
</head>
<body>
<header>{{template "logo"}} Klasno</header>
<main>
  {{- if .Initials}}
  <div class="avatar" aria-hidden="true">{{.Initials}}</div>
  {{- else}}
  <div class="icon {{.Icon}}">{{template "icon" .Icon}}</div>
  {{- end}}
  <h1>{{.Heading}}</h1>
  {{- with .Chip}}<p class="chip">{{.}}</p>{{end}}
  {{- range .Paragraphs}}<p>{{.}}</p>{{end}}
  {{- with .Form}}
  <form method="post">
    <input hidden autocomplete="username" value="{{.Username}}">
    {{- range .Fields}}
    <div class="field">
      <label for="{{.Name}}">{{.Label}}</label>
      <input id="{{.Name}}" name="{{.Name}}" type="{{.Type}}" autocomplete="{{.Autocomplete}}" required
        {{- if or .Error .Hint}} aria-describedby="{{.Name}}-description"{{end}}{{if .Error}} aria-invalid="true"{{end}}>
      {{- if .Error}}
      <p id="{{.Name}}-description" role="alert">{{.Error}}</p>
      {{- else if .Hint}}
      <p id="{{.Name}}-description">{{.Hint}}</p>
      {{- end}}
    </div>
    {{- end}}
    <button class="button primary">{{.SubmitLabel}}</button>
  </form>
  {{- end}}
  {{- if .Links}}
  <div class="links">
    {{- range .Links}}<a class="button{{if .Primary}} primary{{end}}" href="{{.Href}}">{{.Label}}</a>{{end -}}
  </div>
  {{- end}}
  {{- with .Note}}<p class="note">{{.}}</p>{{end}}
</main>
{{- if not .IsLocaleFixed}}
<nav aria-label="{{.LanguageLabel}}">
  {{- range .Languages}}
  <a href="{{.URL}}" lang="{{.Locale}}"{{if eq .Locale $.Locale}} aria-current="true"{{end}}>{{.Name}}</a>
  {{- end}}
</nav>
{{- end}}
</body>
</html>
