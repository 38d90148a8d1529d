.stage {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  background: var(--page);
}
.phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}
.phone > iframe {
  flex: 1;
  width: 100%;
  border: 0;
  background: var(--page);
}

.strip {
  display: flex;
  justify-content: center;
  background: var(--header);
}
.strip button {
  z-index: 10000;
  height: 24px;
  padding: 0 14px;
  border: 0;
  border-radius: 0 0 12px 12px;
  background: #141312;
  color: #fff;
  font: 12px var(--semibold);
  cursor: pointer;
}

/* It fills the window, since a tap beside a popover would also press what lies there. */
#dev-panel[popover] {
  width: 100%;
  height: 100%;
  padding: 0 calc(50% - 210px);
  border: 0;
  background: var(--card);
}

.beside {
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 3vw, 48px);
  background: var(--fill);
}
.beside .phone {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  overflow: hidden;
  border: 8px solid #0c0b0b;
  border-radius: 30px;
  box-shadow:
    0 0 0 1px #4a4643,
    0 18px 50px rgb(0 0 0 / 25%);
}
.beside #dev-panel {
  width: 380px;
  height: min(860px, 100dvh - 24px);
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  scrollbar-width: thin;
}

.preview {
  color: var(--text);
  font: 14px/20px var(--regular);
  user-select: text;
}
.preview,
.preview * {
  box-sizing: border-box;
}
.preview .row {
  display: flex;
  gap: 8px;
}
.preview .row > * {
  flex: auto;
}
.preview button {
  min-height: 44px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: var(--accent);
  font: 14px var(--semibold);
  cursor: pointer;
}
.preview button:hover {
  background: var(--tint);
}
.preview button:active {
  opacity: 0.7;
}
.preview button.main,
.preview button[aria-pressed='true'] {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--onBrand);
}
.preview :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
