import NetInfo from "@react-native-community/netinfo";

// By default NetInfo tests reachability on iOS by polling a third party's URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

// An unknown state counts as online: the request itself then finds out.
function isConnected(state) {
  return state.isConnected !== false;
}

export async function isOnline() {
  return isConnected(await NetInfo.refresh());
}

/** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
export function subscribe(listener) {
  return NetInfo.addEventListener((state) => listener(isConnected(state)));
}
