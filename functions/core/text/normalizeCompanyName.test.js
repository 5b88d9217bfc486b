import { normalizeCompanyName } from './normalizeCompanyName.js';

test.each([
  ['The Müller & Söhne GmbH & Co. KG', 'mullersohne'],
  ['Almex, S.A. de C.V.', 'almex'],
  ['Budmax Sp. z o.o.', 'budmax'],
  ['PT Sinar Data Tbk', 'sinardata'],
  ['Công ty TNHH Sao Mai', 'saomai'],
  ['Terra S.R.L.', 'terra'],
  ['SC Johnson', 'scjohnson'],
  ['Volta AB (publ)', 'volta'],
  ['Άλφα Α.Ε.', 'αλφα'],
  ['บริษัท สยาม จำกัด', 'สยาม'],
  ['㈜한빛', '한빛'],
  ['Limited', 'limited'],
  ['', ''],
])('"%s" has the key "%s"', (name, expected) => {
  expect(normalizeCompanyName(name)).toBe(expected);
});

test('a placeholder word beside letters of another script is a name', () => {
  expect(normalizeCompanyName('株式会社NONE')).toBe('none');
});
