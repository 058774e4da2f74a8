import { waitFor } from '@testing-library/react-native';

const codeFrom =
  (subject) =>
  (phone, { email = phone.credentials.email, index = 0 } = {}) =>
    waitFor(async () => {
      const { data: mail } = await phone.session.api.get('/caught-mail');
      return mail.filter((each) => each.to === email && subject.test(each.subject))[index].code;
    });

export const confirmationCode = codeFrom(/^Confirm/);
export const resetCode = codeFrom(/^Your Plumlet code/);

export async function confirmEmail(phone) {
  await phone.account.api.post('/account/email/confirm', { code: await confirmationCode(phone) });
  await phone.sync();
}
