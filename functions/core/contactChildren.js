/** Collections whose records name their contact in `contactId` and are deleted with it. */
export const CONTACT_CHILD_COLLECTIONS = ['interactions', 'followUps', 'crmExports'];
