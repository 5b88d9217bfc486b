import truncate from 'lodash/truncate.js';

export function truncateText(text, maxLength) {
  return truncate(text, { length: maxLength, omission: '…' });
}
