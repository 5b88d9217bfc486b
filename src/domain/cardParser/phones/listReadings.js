import { getCountryCallingCode } from 'libphonenumber-js/max';

const NORTH_AMERICAN_FORMAT = /^(?:1[-. ])?(?:\(\d{3}\) ?|\d{3}[-./ ])\d{3}[-. ]\d{4}$/;
const NORTH_AMERICAN_WITH_TAIL = /^\(?\d{3}\D+\d{3}[-.]\d{4} \d/;

// Cards in these countries always print the leading 0, so a number without it is foreign.
const TRUNK_PREFIX_COUNTRIES = new Set('AT BE CH DE FI FR GB JP NL SE'.split(' '));

function lacksTrunkPrefix(digits, country) {
  return (
    TRUNK_PREFIX_COUNTRIES.has(country) &&
    !digits.startsWith('0') &&
    !(digits.length > 10 && digits.startsWith(getCountryCallingCode(country)))
  );
}

/** Lists the `[digits, country]` pairs that `text` could mean, the likeliest first. */
export function listReadings(text, countries) {
  const digits = text.replace(/(\d\D*)\(0\)/, '$1').replace(/\D/g, '');
  if (text.includes('+')) {
    // A bullet before a national number is often read as a plus sign.
    const isBullet = /\+ |\+\(?0[1-9]|^\+\(?\d{3}\D+\d{3}\D\d{4}$/.test(text);
    const international = [`+${digits.replace(/^00?/, '')}`];
    return isBullet ? [international, [digits, countries[0]]] : [international];
  }
  const readings = countries
    .filter((country) => !lacksTrunkPrefix(digits, country))
    .map((country) => [digits, country]);
  // The plus sign is often left out, or read as a 4.
  const [, firstGroup] = /^\(?(\d{1,6})\D/.exec(text) ?? [];
  const callingCodes = countries.map((country) => getCountryCallingCode(country));
  if (digits.length > 9 && callingCodes.includes(firstGroup)) readings.unshift([`+${digits}`]);
  if (digits.length > 11 && callingCodes.some((code) => firstGroup?.startsWith(`4${code}`))) {
    readings.unshift([`+${digits.slice(1)}`]);
  }
  // Cards outlive trunk prefixes that their countries have abolished.
  if (/^0[1-9]/.test(digits)) readings.push([digits.slice(1), countries[0]]);
  if (digits.startsWith('00')) readings.unshift([`+${digits.slice(2)}`]);
  if (NORTH_AMERICAN_FORMAT.test(text)) readings.push([digits, 'US']);
  const mayStartWithCallingCode =
    /^\(?[1-9]\d{0,2}\D/.test(text) && !NORTH_AMERICAN_WITH_TAIL.test(text);
  if (digits.length >= 10 && mayStartWithCallingCode) readings.push([`+${digits}`]);
  return readings;
}
