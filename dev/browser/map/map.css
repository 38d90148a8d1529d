.map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
}
.map > :first-child {
  height: 100%;
  background: none;
  isolation: isolate;
}
.map > small {
  position: absolute;
  left: 0;
  margin: 6px 8px;
  padding: 1px 6px;
  border-radius: 4px;
  background: inherit;
  color: var(--muted);
  font: 10px/14px var(--regular);
  pointer-events: none;
}
/* Spares a drag the search for the pin under the mouse. */
.leaflet-dragging .leaflet-container::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
}

.map-marker > div {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -100%);
  pointer-events: none;
}
.map-marker > div > * {
  display: flex;
  flex-direction: column;
  align-items: center;
}
.map-marker button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}
