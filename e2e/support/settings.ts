import type { Phone } from './Phone';

export async function openMoreRow(phone: Phone, rowTitle: string): Promise<void> {
  await phone.tapControl('More');
  await phone.tapTile(rowTitle);
}

/** Starts and ends on Staff. */
export async function inviteMember(phone: Phone, email: string): Promise<void> {
  await phone.tapControl('Invite someone');
  await phone.getField('E-mail').fill(email);
  await phone.tapControl('Send invitation');
  await phone.getText(`Invitation sent to ${email}`).waitFor();
}
