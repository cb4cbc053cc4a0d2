const TOKEN_KEY = "sessionToken";

// The secure store and SQLite cannot commit together. Storing the account's id with the token
// keeps an interrupted sign-in from pairing one account's rows with another's token.

export function saveToken(secureStore, userId, token) {
  return secureStore.setItem(TOKEN_KEY, JSON.stringify({ userId, token }));
}

/** Returns the token of the account `userId`, or null. */
export async function readToken(secureStore, userId) {
  const item = JSON.parse(await secureStore.getItem(TOKEN_KEY));
  return item !== null && item.userId === userId ? item.token : null;
}

export function deleteToken(secureStore) {
  return secureStore.deleteItem(TOKEN_KEY);
}
