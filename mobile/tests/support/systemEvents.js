import { act } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";

let subscriptions = [];

function addEventListener(eventName, listener) {
  const subscription = { eventName, listener };
  subscriptions.push(subscription);
  return {
    remove() {
      subscriptions = subscriptions.filter((other) => other !== subscription);
    },
  };
}

function getListeners(eventName) {
  return subscriptions
    .filter((subscription) => subscription.eventName === eventName)
    .map((subscription) => subscription.listener);
}

export function mockSystemEvents() {
  AppState.currentState = "active";
  AppState.addEventListener = addEventListener;
  BackHandler.addEventListener = addEventListener;
}

/** `appState` is "active", "inactive" or "background". */
export async function changeAppState(appState) {
  AppState.currentState = appState;
  await act(async () => getListeners("change").forEach((listener) => listener(appState)));
}

/** Presses Android's back button: the newest listener that returns true consumes the event. */
export async function pressBackButton() {
  await act(async () => getListeners("hardwareBackPress").findLast((listener) => listener()));
}
