import { AxeBuilder } from '@axe-core/playwright';
import { expect, waitForScreen } from './fixtures';

export async function expectNoSeriousViolations(page) {
  await waitForScreen(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect(descriptions).toEqual([]);
}
