import { onTestFinished, test } from 'vitest';
import { NETWORK_CONTRACT } from '../../tests/contracts/network';
import { startSite } from '../../tests/support/site';
import { nodeNetwork } from './network';

test.each(Object.entries(NETWORK_CONTRACT))('the network under Node %s', async (_name, check) => {
  const site = await startSite();
  onTestFinished(site.close);
  await check(nodeNetwork, site);
});
