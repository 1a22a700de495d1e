from dev.api_client import PASSWORD

NEW_EMAIL = "camille@example.org"
NEW_PASSWORD = "a new password"


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_reset_code_request(client, email):
    return client.post("/auth/password-reset/code", json={"email": email})


def post_password_reset(client, email, code, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "new_password": new_password}
    return client.post("/auth/password-reset", json=body)


def put_email(user, current_password=PASSWORD, email=NEW_EMAIL):
    return user.put("/users/me/email", json={"email": email, "current_password": current_password})


def put_password(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"current_password": current_password, "new_password": new_password}
    return user.put("/users/me/password", json=body)


def post_deletion(user, current_password=PASSWORD):
    return user.post("/users/me/delete", json={"current_password": current_password})


def build_wrong_code(code):
    return "000000" if code != "000000" else "111111"
