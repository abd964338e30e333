/* Each subset is its own family, so a browser fetches the Greek files only for Greek text. */
@font-face {
  font-family: 'Inter Latin';
  font-weight: 100 900;
  font-display: swap;
  src: url('/fonts/inter-latin.woff2');
}
@font-face {
  font-family: 'Inter Greek';
  font-weight: 100 900;
  font-display: swap;
  src: url('/fonts/inter-greek.woff2');
}
@font-face {
  font-family: 'Literata Latin';
  font-weight: 200 900;
  font-display: swap;
  src: url('/fonts/literata-latin.woff2');
}
@font-face {
  font-family: 'Literata Greek';
  font-weight: 200 900;
  font-display: swap;
  src: url('/fonts/literata-greek.woff2');
}

:root {
  --background: #fff;
  --surface: #f5f5f5;
  --border: #e0e0e0;
  --text: #000;
  --text-muted: #666;
  --accent: #0064dc;
  --accent-fill: #0064dc;
  --accent-tint: #e8f1fe;
  --success: #17753a;
  --warning: #b24c00;
  --danger: #d01f16;
  --serif: 'Literata Latin', 'Literata Greek', Georgia, serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --surface: #1c1c1e;
    --border: #38383a;
    --text: #fff;
    --text-muted: #ababab;
    --accent: #409cff;
    --accent-tint: #0c2340;
    --success: #32d74b;
    --warning: #ffb340;
    --danger: #ff6961;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 40rem;
  margin: 0 auto;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.35 'Inter Latin',
    'Inter Greek',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font: 600 1.75rem/1.22 var(--serif);
}
h2 {
  font-size: 1.125rem;
}
a {
  color: inherit;
  text-decoration: none;
}
a:hover {
  opacity: 0.9;
}
a:active {
  opacity: 0.7;
}
section {
  margin-top: 28px;
}
.muted {
  color: var(--text-muted);
}
.icon {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  fill: var(--accent);
}

.brand {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  padding: 12px 16px;
}
.mark {
  width: 32px;
  height: 32px;
  padding: 4px;
  border-radius: 8px;
  background: var(--accent-fill);
  fill: #fff;
}
.wordmark {
  font: 600 1.25rem var(--serif);
}
.tagline {
  margin-left: auto;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.cover {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: cover;
  background: var(--surface);
}
.sheet {
  position: relative;
  margin-top: -24px;
  padding: 20px 16px 48px;
  border-radius: 24px 24px 0 0;
  background: var(--background);
}
.summary {
  margin: 8px 0 4px;
}
.status {
  font-weight: 600;
}
.status.open {
  color: var(--success);
}
.status.closesSoon,
.status.closedForSeason,
.status.temporarilyClosed {
  color: var(--warning);
}
.status.closed {
  color: var(--danger);
}

.actions,
.contacts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}
.actions {
  margin-top: 16px;
}
.button {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 0 20px;
  border-radius: 14px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 1rem;
  font-weight: 600;
}
.button.primary {
  background: var(--accent-fill);
  color: #fff;
}
.contacts a {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 10px 2px 8px;
  border-radius: 14px;
  background: var(--surface);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}

.eyebrow {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
}
.eyebrow .icon {
  width: 0.875rem;
}
.description {
  margin-top: 6px;
  font: 1rem/1.56 var(--serif);
  white-space: pre-line;
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(10rem, 1fr));
  gap: 12px 8px;
}
.facts li {
  display: flex;
  gap: 10px;
}
.facts .icon {
  margin-top: 1px;
}
.facts .wide {
  grid-column: 1 / -1;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  margin-bottom: 10px;
}
.months {
  display: flex;
  gap: 4px;
}
.months span {
  flex: 1;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text-muted);
  font-size: 0.75rem;
  line-height: 2.4;
  text-align: center;
}
.months .current {
  box-shadow: inset 0 0 0 1.5px var(--text-muted);
}
.months .in-season {
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 600;
}
.months .in-season.current {
  background: var(--accent-fill);
  box-shadow: none;
  color: #fff;
}
.hours div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  margin: 0 -8px;
  padding: 8px;
  border-radius: 10px;
}
.hours [aria-current] {
  background: var(--accent-tint);
  color: var(--accent);
  font-weight: 600;
}
.hours dt {
  flex: none;
}
.hours dd {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.hours dd span {
  white-space: nowrap;
}

.message {
  display: grid;
  gap: 12px;
  justify-items: center;
  max-width: 24rem;
  margin: 16vh auto 48px;
  padding: 0 24px;
  text-align: center;
  text-wrap: balance;
}
.message p {
  margin-bottom: 12px;
  color: var(--text-muted);
  line-height: 1.45;
}
.illustration {
  display: grid;
  place-items: center;
  width: 112px;
  height: 112px;
  margin-bottom: 12px;
  border-radius: 50%;
  background: var(--accent-tint);
}
.illustration .icon {
  width: 44px;
  height: 44px;
}

@media (max-width: 22rem) {
  .tagline {
    display: none;
  }
  .contacts a {
    font-size: 0.75rem;
  }
}
@media (min-width: 40rem) {
  .brand {
    padding: 20px 16px;
  }
  .cover {
    width: calc(100% - 32px);
    margin: 0 16px;
    aspect-ratio: 16 / 9;
    border-radius: 20px;
  }
  .sheet {
    margin-top: 0;
  }
}
