:root {
  color-scheme: light dark;
  --background: #fff;
  --surface: #f3f3f3;
  --divider: #ececec;
  --text: #1a1a1a;
  --text-muted: #5f5f5f;
  --brand: #00726c;
  --brand-surface: #e6f7f9;
  --accent: #b8431f;
  --action: #faca0c;
  --action-text: #1a1a1a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #101414;
    --surface: #1d2424;
    --divider: #252d2d;
    --text: #f3f3f3;
    --text-muted: #a9b3b3;
    --brand: #66ced7;
    --brand-surface: #0f3033;
    --accent: #ffa98f;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--brand-surface);
  color: var(--text);
  font:
    0.9375rem/1.47 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0 auto;
  background: var(--background);
}
@media (min-width: 540px) {
  .page {
    max-width: 440px;
    min-height: 0;
    margin-block: 32px;
    border-radius: 16px;
    overflow: clip;
  }
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  padding: 10px;
  border-bottom: 1px solid var(--divider);
  color: var(--brand);
  font-size: 26px;
  font-weight: 700;
  letter-spacing: -1px;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
}
section {
  display: grid;
  gap: 4px;
  padding: 16px;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.23;
  letter-spacing: -0.4px;
}
h2,
.name {
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: 0;
}
li {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
}
li + li {
  border-top: 1px solid var(--divider);
}
.muted {
  color: var(--text-muted);
}
.label {
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
.price {
  flex: none;
  font-weight: 700;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}
.service {
  justify-content: space-between;
  background: var(--brand-surface);
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--brand-surface);
  color: var(--brand);
  font-weight: 700;
  object-fit: cover;
}
.media {
  width: 100%;
  aspect-ratio: 4 / 5;
  max-height: 55vh;
  background: var(--surface);
  object-fit: cover;
}
video.media {
  object-fit: contain;
}
.cover {
  aspect-ratio: 16 / 10;
}
.notice {
  gap: 8px;
  margin: auto;
  padding: 64px 32px;
  text-align: center;
}
footer {
  position: sticky;
  bottom: 0;
  padding: 12px 16px;
  border-top: 1px solid var(--divider);
  background: var(--background);
  font-size: 0.8125rem;
  text-align: center;
}
footer a {
  display: grid;
  place-items: center;
  min-height: 48px;
  margin-bottom: 8px;
  border-radius: 8px;
  background: var(--action);
  color: var(--action-text);
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
}
footer a:active {
  opacity: 0.8;
}
