/** The paywall's texts for each product `kind`. */
export const PLANS = {
  annual: {
    name: 'Annual',
    period: 'a year',
    buyLabel: 'Subscribe',
    terms: 'Renews every year until you cancel it in your store account.',
  },
  lifetime: {
    name: 'Lifetime',
    period: 'once',
    buyLabel: 'Buy lifetime',
    terms: 'One payment, no renewal.',
  },
};
