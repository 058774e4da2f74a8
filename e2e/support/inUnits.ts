/** The units are chosen, since Jest's phones would otherwise use pounds and inches. */
export async function inUnits(phone, units = 'metric') {
  await phone.account.records.update('settings', 'settings', { units });
  return phone;
}
