import { expect, test } from "../support/fixtures";
import { auditScreen } from "../support/screenAudit";

const TARGET_STYLE = "width: 48px; height: 48px; font-size: 12px";

const HTML_BY_VIOLATION = {
  "has no role": `<div tabindex="0" style="${TARGET_STYLE}">Save</div>`,
  "has no accessible name": `<button style="${TARGET_STYLE}">&#xF101;</button>`,
  "has a target of 48x40": `<button style="${TARGET_STYLE}; height: 40px">Save</button>`,
  "overflows the screen": `<p style="width: 110vw">Kitchen</p>`,
  'breaks inside "Kitchen"': `<p style="width: 30px; overflow-wrap: anywhere">Kitchen</p>`,
  "has a contrast of 4.48": `<p style="color: #777">Kitchen</p>`,
};

for (const [violation, html] of Object.entries(HTML_BY_VIOLATION)) {
  test(`the screen audit reports an element that ${violation}`, async ({ page }) => {
    await page.setContent(html);

    expect(await page.evaluate(auditScreen)).toEqual([expect.stringContaining(violation)]);
  });
}
