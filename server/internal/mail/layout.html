{{/* Mail clients need tables and inline styles. The colours are the app's design tokens, made opaque. */ -}}
<!doctype html>
<html lang="{{.Locale}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>{{.Subject}}</title>
</head>
<body style="margin:0;background:#0A0A0F">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#0A0A0F" style="font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#FFFFFF">
<tr><td align="center" style="padding:24px 16px 32px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;word-wrap:break-word">
    <tr><td style="padding:0 4px 20px;font-size:20px;font-weight:700;line-height:36px">
      <img src="cid:logo.png" width="36" height="36" alt="" style="vertical-align:middle;margin-right:6px">
      <span style="vertical-align:middle">Klasno</span>
    </td></tr>
    <tr><td bgcolor="#4C1D95" style="padding:28px 24px;border-radius:18px 18px 0 0;background-image:linear-gradient(135deg,#4C1D95,#232345)">
      <h1 style="margin:0;font-size:24px;line-height:31px;font-weight:700;color:#FFFFFF">{{.Heading}}</h1>
    </td></tr>
    <tr><td bgcolor="#1E1E2E" style="padding:8px 24px 24px;border-radius:0 0 18px 18px">
      {{- range .Paragraphs}}
      <p style="margin:16px 0 0;font-size:15px;line-height:23px;color:#FFFFFF">{{.}}</p>
      {{- end}}
      {{- if .Details}}
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#2B2B3B" style="margin-top:20px;border-radius:14px;table-layout:fixed">
        <tr><td style="padding:4px 16px 16px">
          {{- range .Details}}
          <div style="padding-top:12px;font-size:13px;line-height:18px;color:#B3B3C6">{{.Label}}</div>
          <div style="font-size:15px;line-height:23px;font-weight:600;color:#FFFFFF">{{.Value}}</div>
          {{- end}}
        </td></tr>
      </table>
      {{- end}}
      {{- with .Action}}
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:24px">
        <tr><td align="center" bgcolor="#7C3AED" style="border-radius:14px">
          <a href="{{.URL}}" style="display:block;padding:15px 16px;font-size:16px;line-height:22px;font-weight:600;color:#FFFFFF;text-decoration:none">{{.Label}}</a>
        </td></tr>
      </table>
      {{- end}}
      {{- with .Note}}
      <p style="margin:20px 0 0;font-size:13px;line-height:19px;color:#B3B3C6">{{.}}</p>
      {{- end}}
    </td></tr>
    <tr><td style="padding:20px 24px 0;font-size:12px;line-height:18px;color:#9CA3AF">
      {{- with .Action}}
      <p style="margin:0 0 12px">{{$.LinkHint}}<br><a href="{{.URL}}" style="color:#B9A2FF;word-break:break-all">{{.URL}}</a></p>
      {{- end}}
      <p style="margin:0">{{.Footer}}</p>
    </td></tr>
  </table>
</td></tr>
</table>
</body>
</html>
