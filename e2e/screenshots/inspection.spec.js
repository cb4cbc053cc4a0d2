import { expect, test } from "../support/fixtures";
import { launchWithKitchen } from "../support/inspectedKitchen";

const LABELS = {
  en: {
    guide: "How to check walls",
    details: /^Details: Uneven plaster/,
    floorTab: /^Floor/,
    copy: "Copy to other rooms",
    cancel: "Cancel",
    custom: "Custom defect",
    description: "Description",
    customText: "Pipe box is not fixed to the wall",
    quickShot: "Quick shot",
    shutter: "Take photo",
    firstPhoto: /^Photo 1 of/,
    addPhoto: /^Add photo/,
    photoAdded: /^Photo added/,
    done: "Done",
    editReference: "Edit limit and reference",
    search: "Search the catalog",
    searchText: "crack",
    newSavedDefect: "New defect",
    save: "Save",
  },
  ru: {
    guide: "Как проверить стены",
    details: /^Подробности: Неровная штукатурка/,
    floorTab: /^Пол/,
    copy: "Копировать в другие помещения",
    cancel: "Отмена",
    custom: "Свой дефект",
    description: "Описание",
    customText: "Короб стояка не закреплён к стене",
    quickShot: "Быстрое фото",
    shutter: "Сделать фото",
    firstPhoto: /^Фото 1 из/,
    addPhoto: /^Добавить фото/,
    photoAdded: /^Добавлено/,
    done: "Готово",
    editReference: "Изменить допуск и норматив",
    search: "Поиск по каталогу",
    searchText: "трещина",
    newSavedDefect: "Новый дефект",
    save: "Сохранить",
  },
};

const LAYOUTS = {
  phone: { language: "en" },
  "small-russian": { language: "ru", screen: "small" },
  tablet: { language: "en", screen: "tablet" },
  "large-text": { language: "en", fontScale: 1.5 },
};

for (const [layoutName, phoneOptions] of Object.entries(LAYOUTS)) {
  test.describe(`inspection screens: ${layoutName}`, () => {
    const labels = LABELS[phoneOptions.language];
    let phone;
    let page;

    async function saveWhenVisible(locator, name) {
      await expect(locator.first()).toBeVisible();
      await phone.saveScreenshot(`inspection/${layoutName}-${name}`);
    }
    const getButton = (name) => page.getByRole("button", { name, exact: true });

    async function fillDescription() {
      const field = page.getByLabel(labels.description);
      // Filling a field while its sheet slides in would scroll the page.
      await expect(field).toBeInViewport({ ratio: 1 });
      await field.fill(labels.customText);
    }

    test.beforeEach(async ({ launchPhone }) => {
      phone = await launchWithKitchen(launchPhone, phoneOptions);
      page = phone.page;
    });

    test("room", async () => {
      await phone.openRoom();
      await saveWhenVisible(getButton(labels.details), "room");
      await phone.longPress(getButton(labels.details));
      await saveWhenVisible(getButton(labels.copy), "quick-actions");
      await phone.tapButton(labels.copy);
      await page.getByRole("dialog").getByRole("checkbox").first().tap();
      await saveWhenVisible(page.getByRole("checkbox", { checked: true }), "copy");
      await phone.tapButton(labels.cancel);
      await phone.tapButton(labels.guide);
      await saveWhenVisible(page.getByRole("button", { expanded: true }), "guide");
      await page.getByRole("tab", { name: labels.floorTab }).tap();
      await saveWhenVisible(page.getByRole("checkbox"), "occurrences");
      await phone.tapButton(labels.search);
      await page.getByRole("searchbox").fill(labels.searchText);
      await saveWhenVisible(page.getByRole("checkbox"), "search");
    });

    test("custom defect", async () => {
      await phone.openRoom();
      await phone.tapButton(labels.custom);
      await phone.tapButton(labels.quickShot);
      await phone.tapButton(labels.shutter);
      await fillDescription();
      await saveWhenVisible(getButton(labels.firstPhoto), "custom-defect");
    });

    test("defect details, camera and photo viewer", async () => {
      await phone.openDefect();
      await saveWhenVisible(getButton(labels.firstPhoto), "detail");
      await getButton(labels.copy).scrollIntoViewIfNeeded();
      await saveWhenVisible(getButton(labels.copy), "detail-end");
      await phone.tapButton(labels.editReference);
      await saveWhenVisible(getButton(labels.save), "reference");
      await phone.tapButton(labels.cancel);
      await phone.tapButton(labels.addPhoto);
      await phone.tapButton(labels.shutter);
      await saveWhenVisible(page.getByText(labels.photoAdded), "camera");
      await phone.tapButton(labels.done);
      await phone.tapButton(labels.firstPhoto);
      await saveWhenVisible(page.getByRole("img", { name: labels.firstPhoto }), "viewer");
    });

    test("all defects and My defects", async () => {
      await phone.openDefectList();
      await saveWhenVisible(getButton(/^D-1\.1/), "all-defects");
      await phone.navigate("MyDefects");
      await phone.tapButton(labels.newSavedDefect);
      await fillDescription();
      await saveWhenVisible(getButton(labels.save), "my-defect-form");
      await phone.tapButton(labels.save);
      await saveWhenVisible(getButton(new RegExp(`^${labels.customText}`)), "my-defects");
    });
  });
}
