const { randomInt, randomUUID } = require("node:crypto");
const { Router } = require("express");

const { HttpError } = require("./errors");

const normalizeEmail = (email) => email.trim().toLowerCase();
const getToken = (request) => request.get("Authorization")?.replace("Bearer ", "");

function addAccount(state, { email, password, displayName, language = "en" }) {
  const createdAt = new Date().toISOString();
  const user = { id: randomUUID(), email, displayName, signerName: "", language, createdAt };
  const account = {
    user,
    password,
    revision: 0,
    entries: new Map(),
    files: new Map(),
    batchIds: new Set(),
  };
  state.accounts.set(email, account);
  return account;
}

function addSession(state, account) {
  const token = randomUUID();
  state.sessions.set(token, account);
  return { token, user: account.user };
}

/** Returns the account of the request's token. */
function authenticate(state, request) {
  const account = state.sessions.get(getToken(request));
  if (!account) throw new HttpError(401);
  return account;
}

function revokeSessions(state, account) {
  for (const [token, owner] of state.sessions) {
    if (owner === account) state.sessions.delete(token);
  }
}

/** Spends the verification code in `body` and returns the email that it confirms. */
function consumeCode(state, purpose, body) {
  const email = normalizeEmail(body.email);
  const isValid = state.codes.delete(`${purpose} ${email} ${body.code}`);
  if (!isValid) throw new HttpError(400, "invalid_code");
  return email;
}

function createAccountRoutes(state) {
  const router = Router();

  router.post("/auth/verification-codes", ({ body }, response) => {
    const email = normalizeEmail(body.email);
    if (state.accounts.has(email) === (body.purpose === "password_reset")) {
      const code = randomInt(100_000, 1_000_000);
      state.codes.add(`${body.purpose} ${email} ${code}`);
      state.mails.push({ to: email, subject: "Your Keyday code", text: `Your code is ${code}.` });
    }
    response.sendStatus(204);
  });

  router.post("/auth/registration", ({ body }, response) => {
    const email = consumeCode(state, "registration", body);
    response.status(201).json(addSession(state, addAccount(state, { ...body, email })));
  });

  router.post("/auth/password-reset", ({ body }, response) => {
    const account = state.accounts.get(consumeCode(state, "password_reset", body));
    account.password = body.password;
    revokeSessions(state, account);
    response.json(addSession(state, account));
  });

  router.post("/auth/session", ({ body }, response) => {
    const account = state.accounts.get(normalizeEmail(body.email));
    if (account?.password !== body.password) throw new HttpError(401, "invalid_credentials");
    response.json(addSession(state, account));
  });

  router.delete("/auth/session", (request, response) => {
    authenticate(state, request);
    state.sessions.delete(getToken(request));
    response.sendStatus(204);
  });

  router.get("/account", (request, response) => {
    response.json(authenticate(state, request).user);
  });

  router.patch("/account", (request, response) => {
    const account = authenticate(state, request);
    account.user = { ...account.user, ...request.body };
    response.json(account.user);
  });

  router.post("/account/delete-request", (request, response) => {
    const account = authenticate(state, request);
    revokeSessions(state, account);
    state.accounts.delete(account.user.email);
    state.shares = state.shares.filter((share) => share.account !== account);
    response.status(202).json({ requestedAt: new Date().toISOString() });
  });

  return router;
}

module.exports = { addAccount, addSession, authenticate, createAccountRoutes };
