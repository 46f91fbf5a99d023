/* The values are those of LOOK.md. */
:root {
  color-scheme: light dark;
  --page: #f1f3f5;
  --section: #ffffff;
  --border: #e5e7eb;
  --text: #1a1a1a;
  --secondary: #5b6472;
  --fill: #1344ff;
  --accent: #1344ff;
  --tint: #eef2ff;
  --warning: #b45309;
  --warning-tint: #fff5dd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0d12;
    --section: #171a21;
    --border: #2b303b;
    --text: #f3f4f6;
    --secondary: #a3abb8;
    --fill: #3560ff;
    --accent: #93adff;
    --tint: #1c2547;
    --warning: #fbbf5a;
    --warning-tint: #3a2c12;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  min-height: 100dvh;
  margin: auto;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 'Pretendard JP',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: grid;
  grid-template: auto 1fr / 1fr auto;
  align-items: end;
  gap: 8px;
  min-height: 220px;
  padding: 20px 16px;
  background: linear-gradient(135deg, #0f2baf, #2f5bff);
  color: #ffffff;
}

.brand {
  grid-column: 1 / -1;
  font-size: 17px;
  font-weight: 700;
}

.artwork {
  width: 136px;
  height: 136px;
  background: center / contain no-repeat;
}

h1 {
  font-size: 24px;
  line-height: 1.25;
}

h2 {
  margin-bottom: 12px;
  font-size: 17px;
}

main {
  flex: 1;
  padding-bottom: 16px;
}

section {
  margin-bottom: 10px;
  padding: 16px;
  border-bottom: 1px solid var(--border);
  background: var(--section);
}

dl {
  display: grid;
  grid-template-columns: fit-content(40%) 1fr;
  gap: 12px 20px;
}

dt {
  color: var(--secondary);
}

dd {
  font-weight: 600;
}

.notice {
  margin-bottom: 16px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--warning-tint);
  color: var(--warning);
  font-weight: 600;
}

.featured {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  list-style: none;
}

.featured li {
  padding: 6px 14px;
  border: 1px solid var(--border);
  border-radius: 20px;
  font-weight: 600;
}

.bonuses {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.bonuses li::marker {
  color: var(--accent);
}

.caption {
  padding: 10px 16px 0;
  color: var(--secondary);
  font-size: 12px;
}

footer {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--section);
}

footer a {
  flex: 1;
  padding: 14px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

footer a:active {
  opacity: 0.8;
}

footer .primary {
  flex-basis: 100%;
  background: var(--fill);
  color: #ffffff;
}
