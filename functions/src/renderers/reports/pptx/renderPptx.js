import PptxGenJS from 'pptxgenjs';

import { OFFICE_COLORS as COLORS, OFFICE_FONT, PRODUCT_NAME } from '../reportTheme.js';
import { splitBox } from '../splitBox.js';
import { addChartSlide } from './addChartSlide.js';
import { addCoverSlide } from './addCoverSlide.js';
import { addTableSlides } from './addTableSlides.js';
import { CONTENT_BOX, createParagraphs, getPosition, getTextOptions } from './slideLayout.js';

const MASTER_NAME = 'Content';
const TITLE_STYLE = { size: 26, isBold: true, color: COLORS.primary };
const CAPTION_STYLE = { size: 10, color: COLORS.textSecondary };

function defineMaster(presentation, model) {
  const { cover, direction } = model;
  const footerBox = { ...CONTENT_BOX, y: 508, height: 20 };
  const footerText = `${cover.title} · ${cover.date}`;
  const titleOptions = {
    ...getPosition({ ...CONTENT_BOX, y: 30, height: 44 }, direction),
    ...getTextOptions(cover.kind, TITLE_STYLE, model),
  };
  const footerOptions = {
    ...getPosition({ ...footerBox, width: 780 }, direction),
    ...getTextOptions(footerText, CAPTION_STYLE, model),
  };
  presentation.defineSlideMaster({
    title: MASTER_NAME,
    objects: [
      {
        placeholder: {
          text: '',
          options: { ...titleOptions, name: 'title', type: 'title', margin: 0 },
        },
      },
      { text: { text: footerText, options: { ...footerOptions, margin: 0 } } },
    ],
    slideNumber: {
      ...getPosition({ ...footerBox, x: 866, width: 50 }, direction),
      fontSize: CAPTION_STYLE.size,
      color: CAPTION_STYLE.color,
      align: 'center',
    },
  });
}

function addSummarySlide(addSlide, model) {
  const { summary, keyFigures, direction } = model;
  const slide = addSlide(summary.title);
  splitBox({ ...CONTENT_BOX, height: 100 }, keyFigures.length, 14).forEach((box, index) => {
    const [background, color] =
      index === 0 ? [COLORS.primary, COLORS.white] : [COLORS.fill, COLORS.primary];
    const entries = [
      [keyFigures[index].value, { size: 36, isBold: true, color }],
      [keyFigures[index].label, { size: 14, color }],
    ];
    slide.addText(createParagraphs(entries, model), {
      ...getPosition(box, direction),
      shape: 'roundRect',
      rectRadius: 0.18,
      fill: { color: background },
      margin: 16,
    });
  });
  const sentences = summary.sentences.map((sentence) => [sentence, { size: 19 }]);
  slide.addText(createParagraphs(sentences, model), {
    ...getPosition({ ...CONTENT_BOX, y: 220, height: 276 }, direction),
    valign: 'top',
    margin: 0,
    paraSpaceAfter: 16,
  });
}

function addOrbitSlide(addSlide, model) {
  const { title, caption, imageUrl, aspectRatio } = model.orbit;
  const slide = addSlide(title);
  const imageWidth = CONTENT_BOX.height * aspectRatio;
  const captionBox = {
    ...CONTENT_BOX,
    x: CONTENT_BOX.x + imageWidth,
    width: CONTENT_BOX.width - imageWidth,
  };
  slide.addImage({
    data: imageUrl,
    altText: caption,
    ...getPosition({ ...CONTENT_BOX, width: imageWidth }, model.direction),
  });
  slide.addText(
    createParagraphs([[caption, { ...CAPTION_STYLE, size: 15 }]], model),
    getPosition(captionBox, model.direction),
  );
}

export function renderPptx(model) {
  const presentation = Object.assign(new PptxGenJS(), {
    layout: 'LAYOUT_WIDE',
    title: model.cover.title,
    subject: model.cover.kind,
    author: model.cover.authorName,
    company: PRODUCT_NAME,
    rtlMode: model.direction === 'rtl',
    theme: { headFontFace: OFFICE_FONT, bodyFontFace: OFFICE_FONT },
  });
  defineMaster(presentation, model);
  const addSlide = (title) =>
    presentation.addSlide({ masterName: MASTER_NAME }).addText(title, { placeholder: 'title' });

  addCoverSlide(presentation, model);
  addSummarySlide(addSlide, model);
  model.charts.forEach((chart) => addChartSlide(addSlide, chart, model));
  addOrbitSlide(addSlide, model);
  model.tables.forEach((table) => addTableSlides(addSlide, table, model));
  // Despite its name, `stream` resolves to a Buffer; `write` ignores `compression` for Buffers.
  return presentation.stream({ compression: true });
}
