import { useContext, useMemo } from "react";
import { useSelector } from "react-redux";

import { DatabaseContext } from "../context/DatabaseContext";
import { scopeToOwner } from "../database/connection";

/** Returns the database as the current account sees it. */
export function useDatabase() {
  const database = useContext(DatabaseContext);
  const ownerId = useSelector((state) => state.session.user?.id ?? null);
  return useMemo(() => scopeToOwner(database, ownerId), [database, ownerId]);
}
