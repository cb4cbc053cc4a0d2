import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccount } from "../../hooks/useAccount";
import { colors, iconSizes, radii, sizes, spacing } from "../../styles/tokens";
import Banner from "../ui/Banner";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import DisplayNameSheet from "./DisplayNameSheet";

export default function AccountCard() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { user, isSignedIn } = useAccount();
  const [editedUserId, setEditedUserId] = useState(null);
  const handleSignIn = () => navigation.navigate("SignIn");

  return (
    <>
      <Card padded={false}>
        <ListRow
          strong
          title={user ? user.displayName : t("signIn.action")}
          subtitle={user ? user.email : t("signIn.subtitle")}
          leading={
            <View style={styles.avatar}>
              <Icon
                name={user ? "person" : "person-outline"}
                size={iconSizes.lg}
                color={colors.primary}
              />
            </View>
          }
          onPress={user ? () => setEditedUserId(user.id) : handleSignIn}
          style={styles.row}
        />
      </Card>
      {user && !isSignedIn && (
        <Banner
          tone="warning"
          title={t("expired.title")}
          message={t("expired.message")}
          onPress={handleSignIn}
        />
      )}
      {user?.id === editedUserId && (
        <DisplayNameSheet user={user} onClose={() => setEditedUserId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.primarySurface,
  },
});
