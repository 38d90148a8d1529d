.panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px 16px;
}
.panel section + section {
  border-top: 1px solid var(--border);
}
.panel :is(h2, h3, p, ol) {
  margin: 0;
}
.panel h2 {
  padding-top: 4px;
  font: 20px/26px var(--bold);
}
.panel h3 {
  flex: none;
  font: 14px/20px var(--semibold);
}
.panel ol {
  display: grid;
  gap: 2px;
  padding-left: 20px;
}
.panel li::marker {
  color: var(--accent);
  font-family: var(--bold);
}
.panel .heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel .muted {
  color: var(--muted);
  font-size: 13px;
  overflow-wrap: anywhere;
}
.panel [role='alert'] {
  color: var(--error);
}
.beside .panel .close {
  display: none;
}

.panel :is(select, .option) {
  height: 44px;
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
  cursor: pointer;
}
.panel .option {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
}
.panel .option:has(:checked) {
  border-color: var(--accent);
  background: var(--tint);
}
.panel .option input {
  margin: 0;
  accent-color: var(--accent);
}

.panel .sign {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 16px;
  padding: 10px 16px 10px 10px;
  border-radius: 10px;
  background: var(--tint);
}
.panel .sign > div {
  display: grid;
  gap: 12px;
}
.panel .sign svg {
  border-radius: 6px;
}
.panel code {
  font: 22px/28px var(--bold);
  letter-spacing: 1px;
  text-align: center;
  white-space: nowrap;
  user-select: all;
}

.panel summary {
  padding: 4px 0;
  cursor: pointer;
}
.panel details p {
  padding: 10px 12px;
  border-radius: 8px;
  background: var(--page);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
