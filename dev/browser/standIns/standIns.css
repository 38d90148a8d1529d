.picker {
  display: grid;
  flex: 1;
  place-items: center;
  background: var(--scrim);
}
.picker form {
  display: grid;
  gap: 20px;
  width: min(320px, 100vw - 32px);
  padding: 24px;
  border-radius: 20px;
  background: var(--card);
}
.picker label {
  display: grid;
  gap: 16px;
  font: 20px/26px var(--bold);
}
.picker input {
  width: 100%;
  height: 55px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: 16px var(--regular);
}
.picker form .row > * {
  flex: 1;
}
.picker input:focus-visible {
  outline-offset: -1px;
}

#printout {
  position: fixed;
  top: 0;
  visibility: hidden;
}

#phone-notice {
  position: fixed;
  inset: 84px 16px auto;
  z-index: 10000;
  max-width: 416px;
  margin: auto;
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--inverse);
  color: var(--onInverse);
  font: 14px/20px var(--regular);
  white-space: pre-line;
  overflow-wrap: anywhere;
  pointer-events: none;
  animation: fade-out 0.3s 7s;
}
@keyframes fade-out {
  to {
    opacity: 0;
  }
}
