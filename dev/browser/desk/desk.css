@import '../fonts.css';

:root {
  color-scheme: light dark;
  --panel: light-dark(#fff, #1a1f23);
  --line: light-dark(#c9d3d6, #39424a);
  --quiet: light-dark(#566, #9fb0b8);
  --accent: light-dark(#00707a, #40e0d0);
}
body {
  margin: 0;
  background: light-dark(#edf3f4, #0a0c0d);
  color: light-dark(#111827, #f9fafb);
  font:
    13px/1.4 Roboto,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
  max-width: 1380px;
  margin: auto;
  padding: 14px 20px;
}
h1,
legend {
  margin: 0;
  font-family: Comfortaa-Bold, sans-serif;
  font-weight: 400;
}
header > p {
  flex: 1 1 320px;
  font-size: 14px;
}
p {
  margin: 0;
  color: var(--quiet);
}
a {
  color: var(--accent);
}
[role='alert'] {
  color: light-dark(#c01234, #e06767);
}
.clock {
  display: flex;
  align-items: center;
  gap: 8px;
}
time {
  font-weight: 700;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 20px;
  padding: 0 12px 24px;
}
.station {
  display: flex;
  align-items: flex-start;
  gap: 14px;
}
.station.left {
  flex-direction: row-reverse;
}
.phone {
  position: sticky;
  top: 8px;
  display: grid;
  flex: none;
  place-items: center;
  width: 375px;
  height: clamp(640px, 100vh - 110px, 812px);
  overflow: hidden;
  border: 8px solid light-dark(#04222b, #39424a);
  border-radius: 36px;
  background: var(--panel);
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.controls {
  display: grid;
  gap: 8px;
  width: 232px;
}
fieldset {
  display: grid;
  gap: 5px;
  min-width: 0;
  margin: 0;
  padding: 10px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--panel);
}
legend {
  float: left;
  padding: 0;
  color: var(--accent);
}
label,
form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-width: 0;
  white-space: nowrap;
}
button,
select,
input:not([type='checkbox'], [type='file']) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 26px;
  padding: 2px 8px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--panel);
  color: inherit;
  font: inherit;
}
select,
input[type='file'] {
  width: 132px;
  font-size: 12px;
}
/* The chosen file's name shows under Route. */
input[type='file'] {
  color: transparent;
}
::file-selector-button {
  width: 100%;
  min-height: 26px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--panel);
  color: var(--accent);
  cursor: pointer;
}
form input {
  width: 100%;
}
form button {
  flex: none;
}
button {
  color: var(--accent);
  cursor: pointer;
}
button:hover {
  border-color: var(--accent);
}
button:disabled {
  color: var(--quiet);
  cursor: default;
}
ul {
  display: grid;
  gap: 4px;
  max-height: 130px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  overflow-wrap: anywhere;
}
li button {
  width: 100%;
  color: inherit;
  text-align: left;
}

/* In a narrow window the controls move below, so that the phones stay side by side. */
@media (width < 1320px) {
  .station,
  .station.left {
    flex-direction: column;
  }
  .phone {
    position: static;
  }
  .controls {
    width: 391px;
  }
}
