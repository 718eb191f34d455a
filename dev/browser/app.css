@font-face {
  font-family: Inter-Regular;
  src: url('/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('/assets/fonts/Inter-Bold.ttf');
}

:root {
  --map-water: #bcd6ee;
  --map-land: #e6ebe2;
  --map-border: #aab4a6;
  --map-grid: #ffffffb0;
  --map-text: #566079;
}

@media (prefers-color-scheme: dark) {
  :root {
    --map-water: #0e1a30;
    --map-land: #212c3f;
    --map-border: #4a5775;
    --map-grid: #ffffff14;
    --map-text: #a3adc4;
  }
}

/* Like a phone, the preview has no scroll bars and no focus ring on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

.map {
  position: absolute;
  inset: 0;
  background: var(--map-water);
}

.map-static,
.map-static * {
  pointer-events: none !important;
}

.map-land {
  fill: var(--map-land);
  fill-opacity: 1;
  stroke: var(--map-border);
  stroke-width: 1;
}

.map-grid .leaflet-tile {
  background-image:
    linear-gradient(var(--map-grid) 1px, transparent 1px),
    linear-gradient(90deg, var(--map-grid) 1px, transparent 1px);
  background-size: 64px 64px;
}

.map-marker {
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
}

.map-marker[data-anchor='bottom'] {
  transform: translate(-50%, -100%);
}

.date-picker {
  border: 0;
  border-radius: 14px;
  color-scheme: light dark;
}

.date-picker :is(input, button) {
  display: block;
  box-sizing: border-box;
  width: 220px;
  height: 48px;
  margin: 8px;
  font: 16px Inter-Medium;
}

.map .leaflet-control-scale-line {
  border-color: var(--map-text);
  border-width: 0 1px 1px;
  background: none;
  color: var(--map-text);
  font: 10px Inter-Medium;
  text-shadow: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
