/* The colours are the app's tokens. data-theme overrides the system's colour scheme. */
{{define "darkColors"}}
  color-scheme: dark;
  --background: #0f172a;
  --surface: #1e293b;
  --border: #334155;
  --foreground: #f8fafc;
  --muted: #94a3b8;
  --primary: #818cf8;
  --on-primary: #0f172a;
  --primary-tint: #1e2450;
  --success: #4ade80;
  --error: #f87171;
{{end}}

:root {
  --background: #ffffff;
  --surface: #f8fafc;
  --border: #e2e8f0;
  --foreground: #0f172a;
  --muted: #475569;
  --primary: #4f46e5;
  --on-primary: #ffffff;
  --primary-tint: #eef2ff;
  --success: #166534;
  --error: #b91c1c;
}
:root[data-theme="dark"] { {{template "darkColors"}} }
@media (prefers-color-scheme: dark) {
  :root:not([data-theme="light"]) { {{template "darkColors"}} }
}

* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background);
  color: var(--foreground);
  font: 1rem/1.5 -apple-system, Roboto, system-ui, sans-serif;
}
main { max-width: 440px; margin: 0 auto; padding: 24px 20px; }

.brand { display: flex; align-items: center; gap: 12px; font-size: 1.25rem; font-weight: 700; }
.brand svg { width: 40px; fill: none; stroke: var(--on-primary); stroke-width: 3; stroke-linecap: round; }
.brand rect { fill: var(--primary); stroke: none; }

h1 { margin-top: clamp(20px, 5vh, 40px); font-size: clamp(1.625rem, 8vw, 2rem); line-height: 1.25; }
.intro { margin: 8px 0 24px; color: var(--muted); }
.intro strong { display: block; color: var(--foreground); font-weight: 600; overflow-wrap: anywhere; }

label { display: block; margin-bottom: 8px; font-size: 0.875rem; font-weight: 600; }
input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input::placeholder { color: var(--muted); opacity: 0.8; }
input:focus { border-color: var(--primary); outline: 1px solid var(--primary); }
input[aria-invalid] { border-color: var(--error); outline-color: var(--error); }
#code { min-height: 60px; font-size: min(1.75rem, 11vw); font-weight: 600; letter-spacing: 0.4em; text-align: center; text-indent: 0.4em; }

.message { margin-top: 8px; color: var(--muted); font-size: 0.875rem; }
.message.success { color: var(--success); }
.message.error { color: var(--error); }

button, a {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 48px;
  margin-top: 12px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button:active, a:active { opacity: 0.7; }
button:focus-visible, a:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.primary { margin-top: 20px; background: var(--primary); color: var(--on-primary); }
.secondary { border-color: var(--border); color: var(--foreground); }

.note {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 24px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-tint);
  font-size: 0.875rem;
}
.note svg { flex: none; width: 24px; fill: none; stroke: var(--primary); stroke-width: 2; stroke-linecap: round; }
