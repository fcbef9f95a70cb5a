/** The SVG path of a rounded diamond centred on (`x`, `y`) whose corners are `radius` away. */
export function buildDiamondPath(x: number, y: number, radius: number): string {
  const corner = radius * 0.24;
  const edge = radius - 2 * corner;
  return [
    `M${x - corner} ${y - radius + corner}`,
    `q${corner} ${-corner} ${2 * corner} 0l${edge} ${edge}`,
    `q${corner} ${corner} 0 ${2 * corner}l${-edge} ${edge}`,
    `q${-corner} ${corner} ${-2 * corner} 0l${-edge} ${-edge}`,
    `q${-corner} ${-corner} 0 ${-2 * corner}z`,
  ].join('');
}

/** The SVG path of a grid of diamonds, `cellSize` apart, that covers `width` by `height`. */
export function buildLatticePath(
  width: number,
  height: number,
  cellSize: number,
): string {
  let path = '';
  for (let y = cellSize / 4; y < height + cellSize / 2; y += cellSize) {
    for (let x = cellSize / 4; x < width + cellSize / 2; x += cellSize) {
      path += buildDiamondPath(x, y, cellSize * 0.52);
    }
  }
  return path;
}
