/** Shortens `text` with an ellipsis until it fits `maxWidth` in the font of `context`. */
export function truncateCanvasText(context, text, maxWidth) {
  if (context.measureText(text).width <= maxWidth) return text;
  const characters = [...text];
  const isTooWide = () => context.measureText(`${characters.join('')}…`).width > maxWidth;
  while (characters.length > 0 && isTooWide()) characters.pop();
  return `${characters.join('').trimEnd()}…`;
}
