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
.leaflet-map-pane {
  will-change: transform;
  /* A browser moves what is being animated without sorting the page into layers again. */
  animation: draggable 1s paused;
  animation-composition: add;
  /* Or every pin would inherit a drag's cursor. */
  cursor: auto;
}
@keyframes draggable {
  to {
    transform: translateX(0);
  }
}
/* A clear ground under the pins makes them one layer. Far apart, they would each get their own. */
.leaflet-marker-pane::before {
  content: '';
  position: absolute;
  inset: -20000px;
  z-index: -20000;
}

.map-marker {
  position: absolute;
  display: flex;
  align-items: end;
  justify-content: center;
  width: 0;
  height: 0;
  pointer-events: none;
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
