/** Gradient stops by colour name. White text has a contrast above 4.5 on every stop. */
export const CARD_GRADIENTS = {
  navy: ['#1B2B5B', '#31458C'],
  crimson: ['#8F1232', '#C81E45'],
  teal: ['#0A4A4A', '#0E7570'],
  plum: ['#42205F', '#743FA0'],
  copper: ['#6E3410', '#A8521A'],
  graphite: ['#1D2029', '#454B5C'],
};

export const CARD_COLORS = Object.keys(CARD_GRADIENTS);
export const CARD_LAYOUTS = ['classic', 'centered', 'bold'];
