:root {
  --primary: #2563eb;
  --on-tint: #1d4ed8;
  --tint: #e3edff;
  --text: #172433;
  --muted: #5b6778;
  --page: #f4f6f9;
  --card: #fff;
  --divider: #e8ecf1;
}

* { box-sizing: border-box; margin: 0; padding: 0; }

body {
  max-width: 560px;
  margin: 0 auto;
  padding: 8px 16px 24px;
  background: var(--page);
  color: var(--text);
  font: 1rem/1.4 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  overflow-wrap: anywhere;
}

h1 { margin: 8px 0; font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 16px 4px 8px; color: var(--muted); font-size: 0.875rem; font-weight: 600; }
ul { list-style: none; }
a { color: var(--on-tint); text-decoration: none; }
a:focus-visible { outline: 2px solid var(--text); outline-offset: -2px; }

header { display: flex; align-items: center; gap: 8px; margin-bottom: 8px; }
.logo { width: 32px; height: 32px; color: var(--primary); }
.brand { flex: 1; font-size: 1.25rem; font-weight: 700; letter-spacing: -0.02em; }
.language { padding: 0 12px; border-radius: 10px; font-size: 0.875rem; font-weight: 600; line-height: 48px; }
.language:active, .documents a:active { background: var(--tint); }

.card { overflow: hidden; border-radius: 12px; background: var(--card); box-shadow: 0 1px 2px #1724330f; }
.padded { padding: 16px; }
.muted { color: var(--muted); font-size: 0.875rem; }
.chip { display: inline-block; padding: 3px 8px; border-radius: 6px; font-size: 0.75rem; font-weight: 600; }

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 10px;
  background: var(--tint);
  color: var(--on-tint);
}

.detail { display: flex; gap: 8px; color: var(--muted); font-size: 0.875rem; }
.detail + .detail { margin-top: 4px; }
.detail .icon { width: 1.3em; height: 1.4em; }

.counts { display: flex; flex-wrap: wrap; gap: 8px; }
.counts li { flex: 1; padding: 8px 12px; border-radius: 8px; font-size: 0.8125rem; font-weight: 500; white-space: nowrap; }
.counts strong { display: block; font-size: 1.25rem; }

.documents li + li { border-top: 1px solid var(--divider); }
.documents a { display: flex; align-items: center; gap: 12px; padding: 12px 16px; }
.description { display: grid; flex: 1; justify-items: start; }
.description strong { color: var(--text); font-weight: 600; }
.description .chip { margin-top: 4px; }

.app { display: grid; gap: 12px; margin-top: 16px; text-align: center; }
.button { padding: 14px 16px; border-radius: 10px; background: var(--primary); color: var(--card); font-weight: 600; }
.button:active { background: var(--on-tint); }
.code { font-size: 1.25rem; font-weight: 700; letter-spacing: 0.1em; user-select: all; }
.expiry { margin: 16px 4px 0; }

.error { display: grid; justify-items: center; gap: 4px; margin-top: 20vh; padding: 0 16px; text-align: center; }
.error .tile { width: 80px; height: 80px; margin-bottom: 8px; border-radius: 20px; }
.error .icon { width: 40px; height: 40px; }
.error h1 { font-size: 1.25rem; }
.error p { color: var(--muted); }

.critical, .rejected { background: #fee2e2; color: #b91c1c; }
.major, .accepted_with_defects { background: #ffedd5; color: #9a3412; }
.minor, .neutral { background: var(--divider); color: #475569; }
.accepted { background: #dcfce7; color: #166534; }
.notice { background: #fef3c7; color: #92400e; }
