import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { colors, sizes, spacing, tones } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/**
 * Reveals `actions` ({ name, label, icon, tone, onPress }) on a swipe to the left. `children` is a
 * function of the props that expose the same actions to screen readers; spread them on the row's
 * button. The row closes when `recordId` changes, because list cells are recycled.
 */
export default function SwipeableRow({ recordId, actions, children }) {
  const swipeableRef = useRef(null);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [recordId]);

  function handlePress(action) {
    swipeableRef.current.close();
    action.onPress();
  }

  function handleAccessibilityAction({ nativeEvent }) {
    actions.find((action) => action.name === nativeEvent.actionName)?.onPress();
  }

  function renderActions() {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map((action) => (
          <Touchable
            key={action.name}
            tabIndex={-1}
            onPress={() => handlePress(action)}
            style={[styles.action, { backgroundColor: tones[action.tone].fill }]}
          >
            <Icon name={action.icon} color={colors.white} />
            <AppText
              variant="smallStrong"
              color={colors.white}
              align="center"
              maxFontSizeMultiplier={1}
            >
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.row}
    >
      {children({
        accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
        onAccessibilityAction: handleAccessibilityAction,
      })}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card },
  actions: { flexDirection: "row" },
  action: {
    minWidth: sizes.swipeAction,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
