import { createCanvas } from '@napi-rs/canvas';

const CARD_TEXTS = [
  'Nordwind Energie',
  'Power for every hour',
  'Ingrid Solberg',
  'Head of Procurement',
  '+49 30 23125 142',
  'ingrid.solberg@nordwind.example',
];
const LINE_STYLES = [
  { font: 'bold 38px', color: '#0B7A69', y: -136 },
  { font: '28px', color: '#0B7A69', y: -94 },
  { font: 'bold 50px', color: '#1F2437', y: -10 },
  { font: '30px', color: '#1F2437', y: 38 },
  { font: '30px', color: '#1F2437', y: 116 },
  { font: '30px', color: '#1F2437', y: 160 },
];

/** A JPEG of an invented card on a table, for the browser's fake camera. */
export function drawCameraImage(texts = CARD_TEXTS) {
  const canvas = createCanvas(1000, 1300);
  const context = canvas.getContext('2d');
  context.fillStyle = '#3A3F55';
  context.fillRect(0, 0, canvas.width, canvas.height);

  context.translate(canvas.width / 2, canvas.height * 0.47);
  context.rotate(-0.02);
  context.fillStyle = '#F8F6F0';
  context.fillRect(-350, -210, 700, 420);
  for (const [index, text] of texts.entries()) {
    const { font, color, y } = LINE_STYLES[index];
    context.font = `${font} "Noto Sans", sans-serif`;
    context.fillStyle = color;
    context.fillText(text, -300, y);
  }
  return canvas.toBuffer('image/jpeg');
}
