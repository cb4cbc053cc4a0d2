import { useSelector } from "react-redux";

/** After a 401 `user` stays, so that the account's projects remain usable offline. */
export function useAccount() {
  const { user, isExpired } = useSelector((state) => state.session);
  return { user, isSignedIn: user !== null && !isExpired };
}
