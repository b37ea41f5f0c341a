/** The colours that drawings share, on the phone and on public pages. */
export const palette = {
  turquoise: '#40E0D0',
  teal: '#00707A',
  night: '#04222B',
  peopleOnLight: [
    '#1E88E5',
    '#E53935',
    '#8E24AA',
    '#00897B',
    '#A68500',
    '#5E35B1',
    '#2E7D32',
    '#D46F00',
  ],
  peopleOnDark: [
    '#64B5F6',
    '#EF7B78',
    '#BA68C8',
    '#4DB6AC',
    '#FDD835',
    '#9575CD',
    '#66BB6A',
    '#FB8C00',
  ],
};

/** A person's usual place in the list of colours. */
export const colourIndexOf = (userId: string) =>
  parseInt(userId.slice(0, 8), 16) % palette.peopleOnDark.length;
