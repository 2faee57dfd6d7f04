import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

export async function expectAccessible(page: Page, screen: string) {
  // The one frame is the processor's page, and the default mode opens a tab a run.
  const {violations} = await new AxeBuilder({page})
    .options({iframes: false, resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  const grave = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
    );
  expect.soft(grave, screen).toEqual([]);
}
