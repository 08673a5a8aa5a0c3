@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url("figtree.woff2") format("woff2");
}

:root {
  color-scheme: light dark;
  --background: #f7f4ec;
  --card: #ffffff;
  --border: #e7e2d5;
  --text: #18211b;
  --muted-text: #5f685f;
  --primary: #1b6b47;
  --on-primary: #ffffff;
  --primary-tint: #dfeee2;
  --accent: #f0b040;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1411;
    --card: #1a231d;
    --border: #2a362e;
    --text: #f2f1ea;
    --muted-text: #9faca2;
    --primary: #4ccb8e;
    --on-primary: #06140d;
    --primary-tint: #17362a;
    --accent: #f3c260;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 440px;
  min-height: min(100dvh, 860px);
  margin: auto;
  padding: 16px 16px max(24px, env(safe-area-inset-bottom));
  background: var(--background);
  color: var(--text);
  font-family: Figtree, system-ui, sans-serif;
  font-size: 1.0625rem;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.375rem;
  font-weight: 800;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}

h1 {
  font-size: 2rem;
  font-weight: 800;
  line-height: 1.19;
}

h2 {
  font-size: inherit;
}

p {
  color: var(--muted-text);
}

.summary {
  display: grid;
  flex: 1;
  gap: 8px;
  align-content: center;
  padding: 16px 8px;
  text-align: center;
  text-wrap: balance;
}

.illustration {
  width: clamp(112px, 22vh, 176px);
  margin: 0 auto 12px;
  border-radius: 50%;
  background: var(--primary-tint);
}

.basket {
  fill: var(--primary);
}

.bar {
  fill: var(--primary-tint);
}

.rays {
  stroke: var(--accent);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button:active,
nav a:active {
  opacity: 0.75;
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

.card p {
  margin-top: -8px;
  font-size: 0.9375rem;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--background);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
}

nav a {
  padding: 12px;
  color: var(--primary);
  font-weight: 600;
}
