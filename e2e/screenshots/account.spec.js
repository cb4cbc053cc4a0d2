import { i18n } from "../../mobile/locales";
import { getField } from "../support/accounts";
import { test } from "../support/fakeApi";
import { expect } from "../support/fixtures";
import { LAYOUTS } from "../support/layouts";
import { getButton, getVisibleText, launchSender } from "../support/sharing";

const EMAIL = "inspector@example.com";

for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
  const t = i18n.getFixedT(layout.language, "account");

  async function captureState(phone, stateName, expectedTextKey) {
    await expect(getVisibleText(phone, t(expectedTextKey))).toBeVisible();
    await phone.saveScreenshot(`account/${stateName}-${layoutName}`);
  }

  test(`sign-in sheets, ${layoutName}`, async ({ launchPhone, fakeApi }) => {
    const phone = await launchPhone({ ...layout, apiUrl: fakeApi.baseUrl, isFirstLaunch: true });
    await captureState(phone, "welcome", "welcome.headline");

    await getButton(phone, t("signIn.action")).click();
    await captureState(phone, "sign-in", "signIn.subtitle");
    await getField(phone, t("fields.email")).fill(EMAIL);
    await getField(phone, t("fields.password")).fill("wrong password");
    await getButton(phone, t("signIn.action")).click();
    await captureState(phone, "sign-in-refused", "errors.invalidCredentials");

    await getButton(phone, t("signIn.forgotPassword")).click();
    await captureState(phone, "password-reset", "fields.newPassword");
    await getButton(phone, t("common:actions.back")).click();

    await getButton(phone, t("signIn.createAccount")).click();
    await getButton(phone, t("codeRequest.action")).click();
    await captureState(phone, "registration-invalid", "errors:required");
    await getField(phone, t("fields.displayName")).fill("Inspector");
    await getField(phone, t("fields.password")).fill("a long password");
    await getButton(phone, t("codeRequest.action")).click();
    await getField(phone, t("fields.code")).fill("048213");
    await captureState(phone, "code", "code.title");
  });

  test(`account in Settings, ${layoutName}`, async ({ launchPhone, fakeApi }) => {
    const { user, token } = await fakeApi.createAccount();
    const account = { token, user: { ...user, email: EMAIL } };
    const phone = await launchSender({ launchPhone, server: fakeApi }, { ...layout, account });
    await phone.navigate("Tabs", { screen: "Settings" });
    await captureState(phone, "settings", "sync:lastSync.never");

    await getButton(phone, t("deletion.title")).click();
    await captureState(phone, "delete", "deletion.keepDescription");
    await phone.page.getByRole("checkbox").click();
    await phone.setOnline(false);
    await captureState(phone, "delete-offline", "deletion.offline");
    await getButton(phone, t("common:actions.cancel")).click();

    await getButton(phone, `${user.displayName}, ${EMAIL}`).click();
    await getButton(phone, t("common:actions.save")).click();
    await captureState(phone, "name-offline", "sync:errors.offline");

    await phone.setOnline(true);
    fakeApi.addFault({ status: 401 });
    await getButton(phone, t("common:actions.save")).click();
    await captureState(phone, "expired", "welcome.continueOffline");
    await getButton(phone, t("welcome.continueOffline")).click();
    await getButton(phone, t("common:actions.cancel")).click();
    await captureState(phone, "settings-expired", "expired.title");
  });
}
