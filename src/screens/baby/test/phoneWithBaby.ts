import { AppPhone } from '../../../../e2e/support/AppPhone';
import { inUnits } from '../../../../e2e/support/inUnits';

export const phoneWithBaby = async (units) => inUnits(await new AppPhone().startGarden(), units);
