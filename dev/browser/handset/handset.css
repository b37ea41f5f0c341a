@import '../fonts.css';

html {
  color-scheme: light dark;
}
html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
}
* {
  scrollbar-width: none;
}

/* As in React Native, where nothing shrinks unless it is told to. */
svg {
  flex-shrink: 0;
}

dialog {
  width: 250px;
  padding: 20px;
  border: 0;
  border-radius: 18px;
  background: light-dark(#f2f2f7, #2c2c2e);
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}
dialog::backdrop {
  background: #0007;
}
dialog form {
  display: grid;
  gap: 8px;
}
dialog h2,
dialog p {
  margin: 0 0 4px;
}
dialog h2 {
  font-size: 17px;
}
dialog img {
  width: 100%;
  border-radius: 8px;
}
dialog button,
dialog input {
  box-sizing: border-box;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#fff, #3a3a3c);
  font: inherit;
  font-size: 16px;
}
dialog button {
  color: light-dark(#0060df, #7cbcff);
  cursor: pointer;
}

.apple-button {
  height: 50px;
  border: 0;
  border-radius: 25px;
  background: #000;
  color: #fff;
  font:
    700 17px Roboto,
    system-ui,
    sans-serif;
  cursor: pointer;
}
.apple-button.on-dark {
  background: #fff;
  color: #000;
}
