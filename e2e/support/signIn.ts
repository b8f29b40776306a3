import { randomBytes } from 'node:crypto';
import { fetchMails } from './ApiSession';
import type { Phone } from './Phone';

export function createEmailAddress(): string {
  return `owner@${randomBytes(4).toString('hex')}.example`;
}

export async function requestCode(phone: Phone, email: string): Promise<void> {
  await phone.getField('Your e-mail').fill(email);
  await phone.tapControl('Sign in');
  await phone.getField('6-digit code').waitFor();
}

export async function fetchMailedCode(email: string): Promise<string> {
  const [newestMail] = await fetchMails(email);
  const code = newestMail?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`the newest mail to ${email} has no code`);
  return code;
}

export async function enterMailedCode(phone: Phone, email: string): Promise<void> {
  await phone.getField('6-digit code').fill(await fetchMailedCode(email));
}

export async function signIn(phone: Phone, email: string): Promise<void> {
  await requestCode(phone, email);
  await enterMailedCode(phone, email);
}
