/** Shortens `text` with an ellipsis until it fits `maxWidth` in the font of `context`. */
export function truncateCanvasText(context, text, maxWidth) {
  if (context.measureText(text).width <= maxWidth) return text;
  const characters = [...text];
  while (context.measureText(`${characters.join('')}…`).width > maxWidth) characters.pop();
  return `${characters.join('').trimEnd()}…`;
}
