{{define "logo" -}}
<svg width="32" height="32" viewBox="0 0 64 64" aria-hidden="true">
  <linearGradient id="logo-fill" x2="1" y2="1"><stop stop-color="#A855F7"/><stop offset="1" stop-color="#6C47FF"/></linearGradient>
  <rect width="64" height="64" rx="18" fill="url(#logo-fill)"/>
  <path d="M21 18v28M21 37l12-10M30 32l12 14" fill="none" stroke="#fff" stroke-width="7.5" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="43.5" cy="19" r="5.5" fill="#43E6FF"/>
</svg>
{{- end}}

{{define "icon" -}}
<svg width="34" height="34" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="1.7" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
  {{- if eq . "key"}}<circle cx="8" cy="16" r="4.5"/><path d="M11.2 12.8 20 4M16.5 7.5l3 3M13.8 10.2l2 2"/>
  {{- else if eq . "check"}}<path d="m5 12.5 4.8 4.8L19 7.5" stroke-width="2.2"/>
  {{- else if eq . "alert"}}<circle cx="12" cy="12" r="9"/><path d="M12 7.5V13M12 16.4v.1"/>
  {{- else}}<path d="M9.5 7H7a5 5 0 0 0 0 10h2.5M14.5 7H17a5 5 0 0 1 0 10h-2.5M8 12h8"/>
  {{- end}}
</svg>
{{- end}}
