export const HomeAreaScreen = () => null;
