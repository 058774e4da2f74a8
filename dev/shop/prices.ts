const PAPER = 'Premium colour on coated paper';

/** A print-on-demand printer's prices of March 2026. The delivery times are made up. */
export const PRICE_LIST = {
  currency: 'USD',
  formats: {
    hardcover: { base: 10.55, perPage: 0.21, paper: PAPER, deliveryDays: { min: 10, max: 14 } },
    softcover: { base: 2.07, perPage: 0.21, paper: PAPER, deliveryDays: { min: 7, max: 10 } },
  },
};
