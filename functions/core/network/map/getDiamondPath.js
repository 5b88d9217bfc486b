/** SVG path data of the diamond that marks a bridge. */
export function getDiamondPath({ x, y, radius }) {
  return `M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`;
}
