@font-face {
  font-family: Body;
  src: url(body.ttf);
}
@font-face {
  font-family: Strong;
  src: url(strong.ttf);
}
@font-face {
  font-family: Heading;
  src: url(heading.ttf);
}

:root {
  --background: #101613;
  --surface: #232d28;
  --text: #eee9dc;
  --text-muted: #a6ac9f;
  --brand: #92cba7;
  --accent: #ad3f27;
  --warning: #e2b963;
}

* {
  box-sizing: border-box;
  margin: 0;
}

html,
body,
main {
  height: 100%;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Body,
    sans-serif;
}

h1 {
  font:
    19px/26px Heading,
    serif;
}

p {
  color: var(--text-muted);
}

main:not([hidden]) {
  display: grid;
}

#call {
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
}

.doctor,
header,
.self-view {
  grid-area: 1 / 1;
}

.doctor {
  width: 100%;
  height: 100%;
  object-fit: cover;
  border-radius: 0 0 20px 20px;
}

header {
  place-self: start;
  margin: 16px;
  padding: 8px 14px 10px;
  border-radius: 14px;
  background: var(--background);
  z-index: 1;
}

#duration {
  font-variant-numeric: tabular-nums;
}

.self-view {
  position: relative;
  place-self: end;
  width: 96px;
  height: 128px;
  margin: 16px;
  overflow: hidden;
  border: 2px solid var(--background);
  border-radius: 16px;
  background: var(--surface);
}

.self-view video {
  width: 100%;
  height: 100%;
  object-fit: cover;
  transform: scaleX(-1);
}

#camera-notice:not(:empty) {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  padding: 6px;
  background: var(--surface);
  font-size: 12px;
  line-height: 16px;
  text-align: center;
}

footer {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 104px));
  justify-content: center;
  padding: 18px 8px max(18px, env(safe-area-inset-bottom));
}

#connection-notice {
  grid-column: 1 / -1;
  color: var(--warning);
  text-align: center;
}

#connection-notice:not(:empty) {
  margin-bottom: 12px;
}

button {
  display: grid;
  gap: 6px;
  align-content: start;
  justify-items: center;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font:
    13px/18px Strong,
    sans-serif;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.6;
}

button svg {
  width: 56px;
  height: 56px;
  padding: 15px;
  border-radius: 50%;
  background: var(--surface);
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

button.off svg {
  background: var(--text);
  color: var(--background);
}

button:not(.off) .slash {
  display: none;
}

#hang-up svg {
  background: var(--accent);
}

#ended {
  gap: 8px;
  place-content: center;
  padding: 20px;
  text-align: center;
}

#ended h1 {
  color: var(--brand);
  font-size: 28px;
  line-height: 36px;
}
