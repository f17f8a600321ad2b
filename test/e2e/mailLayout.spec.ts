import { expect, test } from "@playwright/test";
import { letter } from "../../backend/src/messaging/letter";

test.use({ isMobile: true });

test("a mail with a 40-character tracking number fits a phone's width", async ({ page }) => {
  const mail = letter("ann@example.com", "Acme Ltd", "Subject", [{ items: ["W".repeat(40)] }]);

  await page.setContent(mail.html);

  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(contentWidth).toBe(page.viewportSize().width);
});
