import type {Browser} from '@playwright/test';

/** Does what a phone's converter does: loads the page, and prints it as soon as it has loaded. */
export async function printPdf(
  browser: Browser,
  html: string,
): Promise<Buffer> {
  const page = await browser.newPage();
  try {
    await page.setContent(html, {timeout: 0});
    return await page.pdf({preferCSSPageSize: true});
  } finally {
    await page.close();
  }
}
