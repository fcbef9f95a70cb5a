import * as v from 'valibot';

export const contactSchema = v.object({
  id: v.string(),
  label: v.string(),
  address: v.string(),
  createdTimeMs: v.number(),
});
export type Contact = v.InferOutput<typeof contactSchema>;

/** The output of `parseLabel` and `parsePaymentRequest`. */
export type ContactFields = Pick<Contact, 'address' | 'label'>;

export interface ContactConflict {
  field: keyof ContactFields;
  existingContact: Contact;
}

/** Two contacts with one label would let the user pick the wrong address. */
export function findContactConflict(
  otherContacts: readonly Contact[],
  {address, label}: ContactFields,
): ContactConflict | null {
  const sameAddress = otherContacts.find(
    contact => contact.address === address,
  );
  if (sameAddress) {
    return {field: 'address', existingContact: sameAddress};
  }
  const sameLabel = otherContacts.find(
    contact => contact.label.toLowerCase() === label.toLowerCase(),
  );
  return sameLabel ? {field: 'label', existingContact: sameLabel} : null;
}
