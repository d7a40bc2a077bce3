:root {
  color-scheme: light dark;
  --background: #f6efe4;
  --surface: #fdf9f2;
  --land: #eee5d4;
  --border: #e0d3bf;
  --text: #2f2822;
  --text-muted: #66594b;
  --primary: #94501f;
  --on-primary: #fdf9f2;
  --serif: 'Gowun Batang', Lora, Georgia, 'Noto Serif CJK KR', serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141210;
    --surface: #1f1c19;
    --land: #2b2723;
    --border: #38322c;
    --text: #e9dfd0;
    --text-muted: #ada496;
    --primary: #dda269;
    --on-primary: #1b140d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 0 1.25rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body:lang(ko),
body:lang(en),
.stop {
  word-break: keep-all;
}

body:lang(ja),
body:lang(zh) {
  --serif: system-ui, sans-serif;
}

a {
  color: var(--primary);
}

h1,
h2,
.brand strong {
  font-family: var(--serif);
  font-weight: 600;
  line-height: 1.25;
}

h1 {
  margin: 1.25rem 0 0.375rem;
  font-size: 1.625rem;
}

h2 {
  font-size: 1.0625rem;
}

.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 1rem 0;
  color: var(--primary);
}

.brand strong {
  font-size: 1.1875rem;
  white-space: nowrap;
}

.brand .muted {
  margin-left: auto;
  text-align: right;
}

.outline {
  display: block;
  width: 100%;
  border: 1px solid var(--border);
  border-radius: 1.375rem;
  background: var(--land);
}

.outline pattern circle {
  fill: var(--text-muted);
  opacity: 0.25;
}

.outline polyline {
  fill: none;
  stroke: var(--primary);
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.outline .estimated {
  stroke-dasharray: 6 9;
}

.outline g circle {
  fill: var(--text);
  stroke: var(--surface);
  stroke-width: 2.5;
}

.outline .library circle {
  fill: var(--primary);
}

.outline text {
  fill: var(--on-primary);
  font-size: 13px;
  font-weight: 600;
  text-anchor: middle;
  dominant-baseline: central;
}

ol {
  margin: 1.25rem 0 1rem;
  padding: 0;
  list-style: none;
}

.stop {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.875rem 0.25rem 0.875rem 0.875rem;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
}

.stop div {
  flex: 1;
}

.stop a,
nav a {
  padding: 0.75rem;
  font-size: 0.875rem;
  line-height: 1.25rem;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.number {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.875rem;
  height: 1.875rem;
  border-radius: 50%;
  background: var(--text);
  color: var(--on-primary);
  font-size: 0.875rem;
  font-weight: 600;
}

.library .number {
  background: var(--primary);
}

.leg {
  margin-left: 1.8125rem;
  padding: 0.5rem 0 0.5rem 1.6875rem;
  border-left: 2px dotted var(--primary);
}

.actions {
  position: sticky;
  bottom: 0;
  padding: 1rem 0;
  background: linear-gradient(transparent, var(--background) 1rem);
}

.button {
  display: block;
  padding: 0.9375rem;
  border-radius: 1rem;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.85;
}

.unavailable {
  padding: 3rem 0 4rem;
  text-align: center;
}

.unavailable .outline {
  max-width: 15rem;
  margin: 0 auto;
}

footer {
  padding-bottom: 1.5rem;
  text-align: center;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

nav a[aria-current] {
  color: var(--text);
}
