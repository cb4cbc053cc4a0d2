import { launchSignedIn } from "../support/accounts";
import { test } from "../support/fixtures";
import { describeLayouts } from "../support/layouts";
import { getField, pressButton } from "../support/locators";

const EMAIL = "inspector@example.com";

describeLayouts("account", ({ layout, t, captureScreen }) => {
  test("sign-in sheets", async ({ launchPhone, fakeApi }) => {
    const phone = await launchPhone({ ...layout, apiUrl: fakeApi.baseUrl, isFirstLaunch: true });
    await captureScreen(phone, "welcome", t("welcome.headline"));

    await pressButton(phone, t("signIn.action"));
    await captureScreen(phone, "sign-in", t("signIn.subtitle"));
    await getField(phone, t("fields.email")).fill(EMAIL);
    await getField(phone, t("fields.password")).fill("wrong password");
    await pressButton(phone, t("signIn.action"));
    await captureScreen(phone, "sign-in-refused", t("errors.invalidCredentials"));

    await pressButton(phone, t("signIn.forgotPassword"));
    await captureScreen(phone, "password-reset", t("fields.newPassword"));
    await pressButton(phone, t("common:actions.back"));

    await pressButton(phone, t("signIn.createAccount"));
    await pressButton(phone, t("codeRequest.action"));
    await captureScreen(phone, "registration-invalid", t("errors:required"));
    await getField(phone, t("fields.displayName")).fill("Inspector");
    await getField(phone, t("fields.password")).fill("a long password");
    await pressButton(phone, t("codeRequest.action"));
    await getField(phone, t("fields.code")).fill("048213");
    await captureScreen(phone, "code", t("code.title"));
  });

  test("account in Settings", async ({ launchPhone, fakeApi }) => {
    const { user, token } = await fakeApi.createAccount();
    const account = { token, user: { ...user, email: EMAIL } };
    const phone = await launchSignedIn({ launchPhone, server: fakeApi }, { ...layout, account });
    await phone.navigate("Tabs", { screen: "Settings" });
    await captureScreen(phone, "settings", t("sync:lastSync.never"));

    await pressButton(phone, t("deletion.title"));
    await captureScreen(phone, "delete", t("deletion.keepDescription"));
    await phone.page.getByRole("checkbox").click();
    await phone.setOnline(false);
    await captureScreen(phone, "delete-offline", t("deletion.offline"));
    await pressButton(phone, t("common:actions.cancel"));

    await pressButton(phone, `${user.displayName}, ${EMAIL}`);
    await pressButton(phone, t("common:actions.save"));
    await captureScreen(phone, "name-offline", t("sync:errors.offline"));

    await phone.setOnline(true);
    fakeApi.addFault({ status: 401 });
    await pressButton(phone, t("common:actions.save"));
    await captureScreen(phone, "expired", t("welcome.continueOffline"));
    await pressButton(phone, t("welcome.continueOffline"));
    await pressButton(phone, t("common:actions.cancel"));
    await captureScreen(phone, "settings-expired", t("expired.title"));
  });
});
