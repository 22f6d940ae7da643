.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.hero .chip {
  border: 1px solid var(--gold);
}
.tower {
  flex: none;
  width: 60px;
  height: 160px;
}
.facade {
  fill: var(--on-surface-variant);
  opacity: 0.3;
}
.zone {
  fill: var(--gold);
}
.shade {
  fill: #000;
  opacity: 0.14;
}
.floor {
  fill: var(--surface);
  opacity: 0.5;
}
.marker {
  fill: var(--on-surface);
}

.lobby {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--outline-variant);
}
.lobby .strong {
  margin-top: 4px;
  font-size: 1.125rem;
  line-height: 1.3;
}
.lift {
  flex: none;
  max-width: 45%;
  text-align: center;
}
.lift dd {
  margin-top: 6px;
  padding: 6px 12px;
  border-radius: 14px;
  background: var(--gold-gradient);
  color: var(--on-gold);
  font-size: 1.75rem;
  font-weight: 800;
}

.address {
  padding: 20px;
}
.address strong {
  display: block;
  font-size: clamp(1.75rem, 8.5vw, 2.25rem);
  line-height: 1.3;
}
.request {
  color: var(--primary);
  font-size: 1.125rem;
  font-weight: 700;
}
.translation {
  margin-top: 12px;
  color: var(--on-surface-variant);
}

.transport {
  container-type: inline-size;
}
.transport li {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 8px 12px;
}
.transport li + li {
  padding-top: 14px;
  border-top: 1px solid var(--outline-variant);
}
.transport .chips {
  grid-column: 1 / -1;
}
@container (width < 13rem) {
  .transport li {
    grid-template-columns: 1fr auto;
  }
  .transport .tile {
    display: none;
  }
}
.minutes {
  color: var(--on-surface-variant);
  font-size: 0.75rem;
  line-height: 1.25;
  text-align: center;
}
.minutes b {
  color: var(--primary);
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.1;
}

.steps {
  counter-reset: step;
}
.steps li {
  position: relative;
  display: grid;
  grid-template-columns: 1.75rem 1fr auto;
  align-items: start;
  gap: 10px 0;
  padding-bottom: 20px;
  counter-increment: step;
}
.steps li:last-child {
  padding-bottom: 0;
}
.steps li::before {
  content: counter(step);
  border-radius: 50%;
  background: var(--gold);
  color: var(--on-gold);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.75rem;
  text-align: center;
}
.steps li:not(:last-child)::after {
  content: '';
  position: absolute;
  top: 2rem;
  bottom: 4px;
  left: calc(0.875rem - 1px);
  border-left: 2px solid var(--outline-variant);
}
.steps p {
  padding: 2px 0 0 12px;
  font-weight: 600;
  white-space: pre-line;
}
.steps .chip {
  max-width: 6rem;
  margin-left: 8px;
}
.steps img {
  grid-column: 2 / -1;
  width: calc(100% - 12px);
  margin-left: 12px;
  aspect-ratio: auto 4 / 3;
}

details {
  border: 1px solid var(--success);
  border-radius: 16px;
}
details > :not(summary) {
  margin: 12px;
}
summary {
  padding: 8px 14px;
  border-radius: 15px;
  background: var(--success-container);
  color: var(--success);
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: '';
  flex: none;
  width: 9px;
  height: 9px;
  margin: 0 4px 4px auto;
  border: solid;
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
[open] > summary::after {
  margin-bottom: -4px;
  rotate: 225deg;
}
