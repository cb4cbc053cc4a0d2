import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { runWithSession } from "../context/store/sessionSlice";
import { navigationRef } from "../navigation/navigationRef";

/** Returns `sendRequest(job)`, which runs `job(client)` signed in. A 401 also opens Sign-in. */
export function useApiRequest() {
  const dispatch = useDispatch();
  return useCallback(
    async (job) => {
      try {
        return await dispatch(runWithSession(job));
      } catch (error) {
        if (error.kind === "signInRequired") navigationRef.navigate("SignIn");
        throw error;
      }
    },
    [dispatch],
  );
}
