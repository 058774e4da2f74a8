import { AppPhone } from '../../../../e2e/support/AppPhone';

/** The units are chosen, since Jest's phones would otherwise follow their American region. */
export async function inUnits(phone, units = 'metric') {
  await phone.account.records.update('settings', 'settings', { units });
  return phone;
}

export const phoneWithBaby = async (units) => inUnits(await new AppPhone().startGarden(), units);
