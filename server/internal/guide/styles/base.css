* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
body {
  max-width: 34rem;
  margin: auto;
  padding: 16px 20px 48px;
  background: var(--background);
  color: var(--on-surface);
  font:
    1rem/1.4 Inter,
    -apple-system,
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 12px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 16px;
}
h1 {
  margin-top: 6px;
  font-size: clamp(1.625rem, 9vw, 2.5rem);
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
h2 {
  margin-top: 16px;
}
h3 {
  font-size: 1.25rem;
  line-height: 1.3;
}
a {
  color: var(--primary);
  text-decoration: none;
}
a:active,
summary:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
img {
  display: block;
  width: 100%;
  border-radius: 14px;
  background: var(--surface-variant);
}

.stacked > span {
  display: block;
}
.stacked > [lang] {
  color: var(--on-surface-variant);
  font-weight: 400;
}
h1.stacked > [lang] {
  margin-top: 4px;
  color: var(--primary);
  font-size: 0.7em;
  font-weight: 700;
  letter-spacing: 0;
}
h3.stacked > [lang] {
  font-size: 1rem;
}
.strong {
  font-weight: 600;
}
.brand {
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.2;
}
.brand > [lang] {
  font-size: 0.875rem;
}
.label {
  color: var(--on-surface-variant);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.label:not(.stacked) > span {
  display: inline-block;
}
.detail {
  margin-top: 4px;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 13px;
  background: var(--primary-container);
  color: var(--primary);
}
.note {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--info-container);
  font-size: 0.875rem;
}
.note .icon {
  color: var(--info);
}

.button {
  padding: 6px 16px;
  border-radius: 14px;
  background: var(--gold-gradient);
  color: var(--on-gold);
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
}
.button > [lang] {
  color: inherit;
  font-size: 0.75rem;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.chip {
  display: inline-block;
  padding: 3px 9px;
  border-radius: 9px;
  background: var(--surface-variant);
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  font-weight: 600;
}
.chip > [lang] {
  word-break: keep-all;
}
.chip > [lang]::before {
  content: '· ';
}
p.chip {
  margin-top: 10px;
}
.chip.gold {
  background: var(--primary-container);
  color: var(--primary);
}
.chip.step-free {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  background: var(--success-container);
  color: var(--success);
}

.card {
  padding: 16px;
  border: 1px solid var(--outline-variant);
  border-radius: 20px;
  background: linear-gradient(var(--surface-raised), var(--surface));
}
.card.highlighted {
  border-color: var(--gold);
  background: linear-gradient(var(--primary-container), var(--surface));
}
.rows {
  display: grid;
  gap: 14px;
}
.photo {
  aspect-ratio: 2;
  object-fit: cover;
}
