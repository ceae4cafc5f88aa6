/** Counts React renders in the production build, through the hook that React DevTools uses. */

import type { Page } from '@playwright/test';

function installCommitListener() {
  const PERFORMED_WORK_FLAG = 1;
  const renderedElements = (globalThis.renderedElements = new Set<Element>());

  function findElement(fiber): Element | undefined {
    if (!fiber) return undefined;
    return fiber.stateNode instanceof Element ? fiber.stateNode : findElement(fiber.child);
  }

  function recordRenders(fiber) {
    // A fiber without an alternate has just mounted.
    if (!fiber.alternate) return;
    const element = fiber.flags & PERFORMED_WORK_FLAG && findElement(fiber);
    if (element) renderedElements.add(element);
    // React reuses the children of a subtree that it skipped.
    if (fiber.child === fiber.alternate.child) return;
    for (let child = fiber.child; child; child = child.sibling) recordRenders(child);
  }

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => recordRenders(root.current),
  };
}

/** Call this before the page loads. */
export async function installRenderCounter(page: Page) {
  await page.addInitScript(installCommitListener);
}

/** Returns the text of each `rowSelector` match in which a component re-rendered during `action`. */
export async function listRerenderedRows(
  page: Page,
  rowSelector: string,
  action: () => Promise<void>,
): Promise<string[]> {
  await page.evaluate(() => globalThis.renderedElements.clear());
  await action();
  return page.evaluate((selector) => {
    const rows = [...globalThis.renderedElements].map((element) => element.closest(selector));
    return [...new Set(rows)].filter(Boolean).map((row) => row.textContent);
  }, rowSelector);
}
