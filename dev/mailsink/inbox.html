<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Klasno mail sink</title>
  <style>
    body { font: 15px/1.5 system-ui, sans-serif; max-width: 760px; margin: 32px auto; padding: 0 16px; }
    details { border-top: 1px solid #ddd; padding: 12px 0; }
    summary { cursor: pointer; }
    iframe { width: 100%; height: 560px; border: 0; }
    pre { white-space: pre-wrap; overflow-wrap: anywhere; }
  </style>
  <h1>Mail sink</h1>
  {{range .}}
  <details>
    <summary><b>{{.Subject}}</b> to {{range .To}}{{.}} {{end}}<small>{{.Headers.Get "Date"}}</small></summary>
    {{if .HTML}}<iframe title="HTML part" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="<base target=_blank>{{printf "%s" .HTML}}"></iframe>{{end}}
    <pre>{{printf "%s" .Text}}</pre>
  </details>
  {{else}}
  <p>No mail yet. Reload after the server has sent some.</p>
  {{end}}
</html>
