import { zodResolver } from '@hookform/resolvers/zod';
import { CONTACT_LIMITS, contactSchema } from '@metwell/core/contactSchema';
import { isValidEmail } from '@metwell/core/fieldSchemas';
import { formatPhoneNumber, normalizePhoneNumber } from '@metwell/core/phoneNumbers';
import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { z } from 'zod';

import { selectUser } from '../../store/session/sessionSlice';
import { WRITABLE_COLLECTIONS } from '../../sync/collections';

const optionalEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((text) => text === '' || isValidEmail(text), 'invalidEmail');

/** The contact's rules, with blank rows dropped and phone numbers normalised. */
function createFormSchema(defaultCountry, extraShape) {
  return contactSchema.extend({
    ...extraShape,
    emails: z
      .array(optionalEmailSchema)
      .max(CONTACT_LIMITS.emailCount, 'tooMany')
      .transform((emails) => uniq(compact(emails))),
    phones: contactSchema.shape.phones.transform((phones) =>
      uniq(compact(phones).map((phone) => normalizePhoneNumber(phone, defaultCountry))),
    ),
  });
}

/**
 * A react-hook-form for `ContactFields`; `handleSubmit` yields values for `createRecord` or `updateRecord`.
 * When `contact` changes, the fields that the user has not edited follow it.
 * `extraShape` (a constant) and `extraValues` add fields of the caller's own.
 */
export function useContactForm(contact, { defaultCountry, extraShape, extraValues } = {}) {
  const region = useSelector((state) => selectUser(state).region);
  const country = defaultCountry || region;
  const resolver = useMemo(
    () => zodResolver(createFormSchema(country, extraShape)),
    [country, extraShape],
  );
  const { defaults } = WRITABLE_COLLECTIONS.contacts;
  const contactValues = mapValues(
    contactSchema.shape,
    (schema, field) => contact[field] ?? defaults[field],
  );

  const form = useForm({
    resolver,
    values: {
      ...contactValues,
      phones: contactValues.phones.map(formatPhoneNumber),
      ...extraValues,
    },
    resetOptions: { keepDirtyValues: true },
  });
  // Reading `dirtyFields` also subscribes to it, which `keepDirtyValues` needs.
  return { ...form, hasEdits: Object.keys(form.formState.dirtyFields).length > 0 };
}
