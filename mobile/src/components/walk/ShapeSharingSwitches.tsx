export const ShapeSharingSwitches = () => null;
