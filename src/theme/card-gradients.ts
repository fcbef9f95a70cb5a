type Gradient = readonly [string, string];

/** Every colour is dark enough for white text. */
export const CARD_GRADIENTS = [
  ['#00875A', '#04503C'],
  ['#5A52C7', '#2F2992'],
  ['#24759B', '#12405C'],
  ['#B4531A', '#6E2A0C'],
  ['#B23A72', '#661C48'],
  ['#3F5F6D', '#0F2833'],
  ['#2F66D0', '#17357D'],
  ['#8A45B8', '#4A1F70'],
] as const satisfies readonly Gradient[];

export const LOGO_GRADIENT: Gradient = ['#04D484', '#007D4D'];

/** `colorIndex` wraps around the presets. */
export function getCardGradient(colorIndex: number): Gradient {
  return (
    CARD_GRADIENTS[colorIndex % CARD_GRADIENTS.length] ?? CARD_GRADIENTS[0]
  );
}
