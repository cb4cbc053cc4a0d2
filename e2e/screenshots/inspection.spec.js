import { expect, test } from "../support/fixtures";
import { launchWithKitchen } from "../support/inspectedKitchen";
import { describeLayouts } from "../support/layouts";
import { buildPrefixPattern, getButton, pressButton } from "../support/locators";

const TEXTS = {
  en: { catalog: "Uneven plaster", custom: "Pipe box is not fixed to the wall", search: "crack" },
  ru: {
    catalog: "Неровная штукатурка",
    custom: "Короб стояка не закреплён к стене",
    search: "трещина",
  },
};

describeLayouts("inspection", ({ layout, t, captureScreen }) => {
  const texts = TEXTS[layout.language];
  const detailsName = buildPrefixPattern(t("row.details", { name: texts.catalog }));
  const firstPhotoName = buildPrefixPattern(t("photos:position", { number: 1, total: "" }));
  let phone;
  let page;

  async function fillDescription() {
    const field = page.getByLabel(t("fields.description"));
    // Filling a field while its sheet slides in would scroll the page.
    await expect(field).toBeInViewport({ ratio: 1 });
    await field.fill(texts.custom);
  }

  test.beforeEach(async ({ launchPhone }) => {
    phone = await launchWithKitchen(launchPhone, layout);
    page = phone.page;
  });

  test("room", async () => {
    await phone.openRoom();
    await captureScreen(phone, "room", getButton(phone, detailsName));
    await phone.longPress(getButton(phone, detailsName));
    await captureScreen(phone, "quick-actions", getButton(phone, t("copy.title")));
    await pressButton(phone, t("copy.title"));
    await page.getByRole("dialog").getByRole("checkbox").first().tap();
    await captureScreen(phone, "copy", page.getByRole("checkbox", { checked: true }));
    await pressButton(phone, t("common:actions.cancel"));
    // A tap that a closing sheet intercepts is retried after a scroll, which shifts the pager.
    await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
    await page.getByRole("button", { expanded: false }).first().tap();
    await captureScreen(phone, "guide", page.getByRole("button", { expanded: true }));
    await page.getByRole("tab").nth(1).tap();
    await captureScreen(phone, "occurrences", page.getByRole("checkbox"));
    await pressButton(phone, t("search.title"));
    await page.getByRole("searchbox").fill(texts.search);
    await captureScreen(phone, "search", page.getByRole("checkbox"));
  });

  test("custom defect", async () => {
    await phone.openRoom();
    await pressButton(phone, t("custom.title"));
    await pressButton(phone, t("custom.quickShot"));
    await pressButton(phone, t("photos:camera.shutter"));
    await fillDescription();
    await captureScreen(phone, "custom-defect", getButton(phone, firstPhotoName));
  });

  test("defect details, camera and photo viewer", async () => {
    await phone.openDefect();
    await captureScreen(phone, "detail", getButton(phone, firstPhotoName));
    await getButton(phone, t("copy.title")).scrollIntoViewIfNeeded();
    await captureScreen(phone, "detail-end", getButton(phone, t("copy.title")));
    await pressButton(phone, t("reference.edit"));
    await captureScreen(phone, "reference", getButton(phone, t("common:actions.save")));
    await pressButton(phone, t("common:actions.cancel"));
    await pressButton(phone, buildPrefixPattern(t("photos:add")));
    await pressButton(phone, t("photos:camera.shutter"));
    await captureScreen(phone, "camera", t("photos:camera.added", { photoCount: 3, limit: 10 }));
    await pressButton(phone, t("common:actions.done"));
    await pressButton(phone, firstPhotoName);
    await captureScreen(phone, "viewer", page.getByRole("img", { name: firstPhotoName }));
  });

  test("all defects and My defects", async () => {
    await phone.openDefectList();
    await captureScreen(phone, "all-defects", getButton(phone, /^D-1\.1/));
    await phone.navigate("MyDefects");
    await pressButton(phone, t("myDefects.add"));
    await fillDescription();
    await captureScreen(phone, "my-defect-form", getButton(phone, t("common:actions.save")));
    await pressButton(phone, t("common:actions.save"));
    await captureScreen(phone, "my-defects", getButton(phone, buildPrefixPattern(texts.custom)));
  });
});
