export const TAG_COLORS = [
  { name: 'Orange', light: '#C4600F', dark: '#F59E4B' },
  { name: 'Blue', light: '#2F78C4', dark: '#7FB8F0' },
  { name: 'Green', light: '#13865C', dark: '#4FD1A1' },
  { name: 'Red', light: '#C9342F', dark: '#F4706B' },
  { name: 'Purple', light: '#7B4FC4', dark: '#B79AF5' },
  { name: 'Gold', light: '#9A7B00', dark: '#E6C84F' },
  { name: 'Teal', light: '#0B8291', dark: '#56CFE0' },
  { name: 'Pink', light: '#C23B82', dark: '#F58CC0' },
] as const;
