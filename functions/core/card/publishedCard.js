import { formatContactsVcard } from '../vcard/formatContactsVcard.js';
import { isValidCardLink } from './cardSchema.js';
import { CARD_COLORS, CARD_LAYOUTS } from './cardStyles.js';

const MAX_COMPACT_TEXT_LENGTH = 70;

function getKnownValue(value, knownValues) {
  return knownValues.includes(value) ? value : knownValues[0];
}

/**
 * The part of a user document that other people may see. The rules check only the sizes of
 * `card`, so the colour, layout and links are checked here before any page uses them.
 */
export function getPublishedCard({ name, title, company, card }) {
  const isPublished = (field) => card.publishedFields?.includes(field);
  return {
    name,
    title,
    company,
    email: isPublished('email') ? card.email : '',
    phone: isPublished('phone') ? card.phone : '',
    links: isPublished('links') ? card.links.filter(isValidCardLink) : [],
    color: getKnownValue(card.color, CARD_COLORS),
    layout: getKnownValue(card.layout, CARD_LAYOUTS),
  };
}

export function formatCardSubtitle({ title, company }) {
  return [title, company].filter(Boolean).join(' · ');
}

export function formatLinkLabel(link) {
  return link.replace(/^https?:\/\/(www\.)?/i, '');
}

/** Maps a published card or a reply to a contact's name and address fields. */
export function convertCardToContact({ name, fullName = name, title, company, email, phone }) {
  return { fullName, title, company, emails: email ? [email] : [], phones: phone ? [phone] : [] };
}

export function formatCardVcard(card) {
  return formatContactsVcard([{ ...convertCardToContact(card), links: card.links }]);
}

/** A vCard that always fits a QR code: it has shortened texts and only the first link. */
export function formatCompactVcard(card) {
  const shortenText = (text) => [...text].slice(0, MAX_COMPACT_TEXT_LENGTH).join('');
  return formatCardVcard({
    ...card,
    name: shortenText(card.name),
    title: shortenText(card.title),
    company: shortenText(card.company),
    links: card.links.slice(0, 1),
  });
}
