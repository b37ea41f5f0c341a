/* Roboto is in react-native-web's system stack, for machines with no good face of their own. */
@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-700.css';

@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../mobile/src/assets/fonts/Comfortaa-Bold.ttf');
}
