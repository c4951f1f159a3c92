/* The values of the app's design tokens. */
:root {
  color-scheme: dark;
  --background: linear-gradient(160deg, #0a0a0f, #1a1a2e 55%, #16213e);
  --circle-violet: #7c3aed24;
  --circle-blue: #2563eb1a;
  --card: #ffffff0f;
  --border: #ffffff12;
  --input-border: #ffffff5c;
  --track: #00000047;
  --primary: #7c3aed;
  --accent: #b9a2ff;
  --text: #ffffff;
  --text-secondary: #b3b3c6;
  --error: #ff8a8a;
  --success: #34d399;
  --warning: #facc15;
}
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  background:
    radial-gradient(circle at 20px 10px, var(--circle-violet) 130px, transparent 131px),
    radial-gradient(circle at right 220px, var(--circle-blue) 60px, transparent 61px),
    var(--background);
  color: var(--text);
  font:
    400 0.9375rem/1.5 Inter,
    system-ui,
    sans-serif;
}
body {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 16px;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 20px;
  font-weight: 700;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  text-align: center;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.7rem;
  line-height: 1.25;
  text-wrap: balance;
}
p,
label {
  color: var(--text-secondary);
}
.icon,
.avatar {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin: 12px 0 16px;
  border-radius: 50%;
}
.icon {
  color: var(--accent);
  background: color-mix(in srgb, currentColor 16%, transparent);
  box-shadow: 0 0 0 12px color-mix(in srgb, currentColor 7%, transparent);
}
.icon.check {
  color: var(--success);
}
.icon.alert {
  color: var(--warning);
}
.avatar {
  background: var(--primary);
  box-shadow: 0 0 0 12px var(--circle-violet);
  font-size: 26px;
  font-weight: 600;
}
.chip {
  padding: 6px 12px;
  border-radius: 10px;
  background: var(--circle-violet);
  color: var(--accent);
  font-weight: 600;
}
form,
.links {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  width: 100%;
  margin-top: 8px;
}
form {
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
  text-align: left;
}
.field {
  display: grid;
  gap: 6px;
  width: 100%;
}
.field,
.note {
  font-size: 0.87rem;
}
.field input {
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  /* iOS zooms in on an input with smaller text. */
  font-size: 16px;
}
.field [aria-invalid] {
  border-color: var(--error);
}
[role='alert'] {
  color: var(--error);
}
.button {
  display: grid;
  flex: 1 1 40%;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 1.07rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  flex-basis: 100%;
  background: var(--primary);
}
.button:active,
nav a:active {
  opacity: 0.8;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
nav {
  display: flex;
  padding: 4px;
  border-radius: 14px;
  background: var(--track);
}
nav a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  border-radius: 11px;
  color: inherit;
  font-size: 0.93rem;
  font-weight: 500;
  text-decoration: none;
}
nav [aria-current] {
  background: var(--border);
  color: var(--accent);
}
