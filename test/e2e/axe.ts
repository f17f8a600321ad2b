import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const FAILING_IMPACTS = ["serious", "critical"];

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ""))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Asserts that axe reports no serious or critical violation on `page`; `screenName` labels a failure.
 * It polls, because text fails the contrast rule while its dialog or toast fades in.
 */
export async function expectAccessible(page: Page, screenName: string): Promise<void> {
  await expect
    .poll(() => findSeriousViolations(page), { message: `axe violations on ${screenName}` })
    .toEqual([]);
}
