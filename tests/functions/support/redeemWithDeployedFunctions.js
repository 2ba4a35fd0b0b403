// Prints how the deployed entry point answers the receipt in the first argument. It runs in its
// own process, because Jest's CommonJS runtime cannot load a module that uses import.meta.
import { redeemPurchase } from '../../../functions/index.js';

const request = {
  auth: { uid: 'ana' },
  data: { receipt: process.argv[2] },
  rawRequest: { headers: {} },
};
const result = await redeemPurchase.run(request).catch((error) => error.details);
console.log(JSON.stringify(result));
