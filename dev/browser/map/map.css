.map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
}
.map-scroller {
  position: relative;
  height: 100%;
  overflow: scroll;
  overscroll-behavior: none;
  overflow-anchor: none;
  scrollbar-width: none;
  background: inherit;
  isolation: isolate;
  cursor: grab;
  user-select: none;
}
.map-scroller::after {
  content: '';
  position: absolute;
  top: var(--far-corner);
  left: var(--far-corner);
  padding: 1px;
}
.map-scroller > [role] {
  height: 100%;
  overflow: visible;
  contain: layout;
  background: none;
  will-change: translate;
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
.leaflet-map-pane {
  will-change: transform;
}
/* A clear ground under the pins makes them one layer. Far apart, they would each get their own. */
.leaflet-marker-pane::before {
  content: '';
  position: absolute;
  inset: -20000px;
  z-index: -20000;
}

.map-marker:not([hidden]) {
  position: absolute;
  display: flex;
  align-items: end;
  justify-content: center;
  width: 0;
  height: 0;
  pointer-events: none;
}
.map-marker.flat {
  align-items: center;
}
/* In step with the streets. */
.leaflet-zoom-anim .map-marker {
  transition: inset 0.25s cubic-bezier(0, 0, 0.25, 1);
}
/* A view would otherwise be painted apart from its pin. */
.map .map-marker * {
  position: static;
  z-index: auto;
}
.map-marker > * {
  display: flex;
  flex: none;
  flex-direction: column;
  width: max-content;
  align-items: center;
}
.map-marker button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}
.map-marker button:active {
  opacity: 0.65;
}
