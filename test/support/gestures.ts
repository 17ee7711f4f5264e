import { PASSWORD } from './company';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const press = (page, name) => button(page, name).click();
export const fill = (page, label, text) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);
export const heading = (page, name) => page.getByRole('heading', { level: 1, name });

export async function signIn(page, email, password = PASSWORD) {
  await fill(page, 'E-mail', email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
}
