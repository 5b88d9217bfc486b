import clamp from 'lodash/clamp.js';
import range from 'lodash/range.js';

// The window is wider than the strokes of a logo and narrower than a card's colour panels.
const WINDOW_RADIUS = 48;
const SAMPLE_STEP = 4;
const EDGE_RADIUS = 3;
const CONTRAST_CELL_SIZE = 24;
const MIN_CONTRAST = 20;
const NOISE_FACTOR = 12;

function convertToGray({ data, width, height }) {
  const gray = new Uint8Array(width * height);
  for (let index = 0; index < gray.length; index += 1) {
    gray[index] =
      0.299 * data[4 * index] + 0.587 * data[4 * index + 1] + 0.114 * data[4 * index + 2];
  }
  return gray;
}

function findMedian(histogram, sampleCount) {
  let level = 0;
  for (let count = histogram[0]; count < sampleCount / 2; count += histogram[level]) level += 1;
  return level;
}

/** Returns the median gray level around every `SAMPLE_STEP`th pixel of the row `centerY`. */
function estimateRowBackground(gray, width, height, centerY) {
  const top = Math.max(0, centerY - WINDOW_RADIUS);
  const bottom = Math.min(height - 1, centerY + WINDOW_RADIUS);
  const histogram = new Int32Array(256);
  let sampleCount = 0;
  const countColumn = (x, increment) => {
    if (x < 0 || x >= width) return;
    for (let y = top; y <= bottom; y += SAMPLE_STEP) {
      histogram[gray[y * width + x]] += increment;
      sampleCount += increment;
    }
  };
  const background = [];
  for (let x = -WINDOW_RADIUS; x < width; x += SAMPLE_STEP) {
    countColumn(x + WINDOW_RADIUS, 1);
    if (x >= 0) background.push(findMedian(histogram, sampleCount));
    countColumn(x - WINDOW_RADIUS, -1);
  }
  return background;
}

/** Returns the lowest and the highest background level around each sample of a row. */
function getBackgroundBounds(rows, rowIndex) {
  const getClamped = (list, index) => list[clamp(index, 0, list.length - 1)];
  const [upperRow, lowerRow] = [-EDGE_RADIUS, EDGE_RADIUS].map((offset) =>
    getClamped(rows, rowIndex + offset),
  );
  return rows[rowIndex].map((_, index) => {
    const levels = [
      getClamped(upperRow, index - EDGE_RADIUS),
      getClamped(upperRow, index + EDGE_RADIUS),
      getClamped(lowerRow, index - EDGE_RADIUS),
      getClamped(lowerRow, index + EDGE_RADIUS),
    ];
    return { low: Math.min(...levels), high: Math.max(...levels) };
  });
}

/** At the card's edge the bounds span both paper and desk, so the edge leaves no line. */
function subtractBackground(gray, width, height) {
  const rows = range(0, height, SAMPLE_STEP).map((y) =>
    estimateRowBackground(gray, width, height, y),
  );
  const differences = new Uint8Array(gray.length);
  let bounds;
  for (let y = 0; y < height; y += 1) {
    if (y % SAMPLE_STEP === 0) bounds = getBackgroundBounds(rows, y / SAMPLE_STEP);
    for (let x = 0; x < width; x += 1) {
      const index = y * width + x;
      const { low, high } = bounds[Math.floor(x / SAMPLE_STEP)];
      differences[index] = Math.max(0, low - gray[index], gray[index] - high);
    }
  }
  return differences;
}

/** Returns a function of `(x, y)` that gives the strongest difference nearby. */
function measureLocalContrast(differences, width, height) {
  const getCell = (position) => Math.floor(position / CONTRAST_CELL_SIZE) + 1;
  const columnCount = getCell(width) + 2;
  const maxima = new Uint8Array(columnCount * (getCell(height) + 1));
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const cell = getCell(y) * columnCount + getCell(x);
      maxima[cell] = Math.max(maxima[cell], differences[y * width + x]);
    }
  }
  const offsets = [0, -1, 1, -columnCount, columnCount];
  const contrasts = maxima.map((_, cell) =>
    Math.max(...offsets.map((offset) => maxima[cell + offset] ?? 0)),
  );
  return (x, y) => contrasts[getCell(y) * columnCount + getCell(x)];
}

function measureNoise(differences) {
  const histogram = new Int32Array(256);
  for (let index = 0; index < differences.length; index += 1) histogram[differences[index]] += 1;
  return findMedian(histogram, differences.length);
}

/**
 * Returns RGBA pixels in which whatever differs from its surroundings is dark on white. That evens
 * out shadows and dim light, and turns light text on a dark panel into dark text.
 */
export function isolateInk(pixels) {
  const { width, height } = pixels;
  const differences = subtractBackground(convertToGray(pixels), width, height);
  const getContrast = measureLocalContrast(differences, width, height);
  const minContrast = MIN_CONTRAST + NOISE_FACTOR * measureNoise(differences);
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const index = y * width + x;
      const strength = differences[index] / Math.max(getContrast(x, y), minContrast);
      // Strengths under 0.15 become white and those over 0.85 black.
      const level = (255 * (0.85 - strength)) / 0.7;
      data[4 * index] = level;
      data[4 * index + 1] = level;
      data[4 * index + 2] = level;
    }
  }
  return { data, width, height };
}
