import { SAMPLE_CARDS } from './sampleCards';

const ROW_HEIGHT = 80;

function createSampleResult(sampleIndex) {
  const lines = SAMPLE_CARDS[sampleIndex % SAMPLE_CARDS.length].map(([text, height], rowIndex) => ({
    text,
    frame: { left: 60, top: rowIndex * ROW_HEIGHT, width: (text.length * height) / 2, height },
  }));
  return { lines, codes: [] };
}

/**
 * Returns queued outcomes in order, and the next sample card when the queue is empty.
 * A queued line is a string or `{ text, frame }`.
 */
export function createFakeTextRecognizer() {
  const calls = [];
  const queuedOutcomes = [];
  let sampleCount = 0;

  function queueResult({ lines = [], codes = [] }) {
    const textLines = lines.map((line) => (typeof line === 'string' ? { text: line } : line));
    queuedOutcomes.push({ result: { lines: textLines, codes } });
  }

  return {
    supportedScripts: ['latin', 'chinese', 'japanese', 'korean', 'devanagari'],
    calls,
    queueResult,
    queueLines: (lines) => queueResult({ lines }),
    queueCodes: (codes) => queueResult({ codes }),

    queueFailure(error = new Error('Text recognition failed')) {
      queuedOutcomes.push({ error });
    },

    async loadEngines() {},

    async recognize(imageUri, { script = 'latin', onProgress } = {}) {
      calls.push({ imageUri, script });
      const outcome = queuedOutcomes.shift() ?? { result: createSampleResult(sampleCount++) };
      if (outcome.error) throw outcome.error;
      onProgress?.(1);
      return outcome.result;
    },
  };
}
