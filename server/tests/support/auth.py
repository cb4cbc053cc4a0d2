import re

NEW_EMAIL = "new@example.com"
NEW_PASSWORD = "a new password"


def send_code_request(client, email=NEW_EMAIL, purpose="registration", **body):
    return client.post(
        "/auth/verification-codes", json={"email": email, "purpose": purpose, **body}
    )


def receive_code(client, deliver_mails, email=NEW_EMAIL, purpose="registration"):
    send_code_request(client, email, purpose).raise_for_status()
    return find_code(deliver_mails()[-1])


def find_code(mail):
    match = re.search(r"\b\d{6}\b", mail.text)
    return match and match.group()


def send_registration(client, code, **overrides):
    body = {"email": NEW_EMAIL, "code": code, "password": NEW_PASSWORD, "displayName": "Inspector"}
    return client.post("/auth/registration", json=body | overrides)


def send_password_reset(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset", json=body)


def send_sign_in(client, email, password):
    return client.post("/auth/session", json={"email": email, "password": password})
