"""Every route that acts on a shoot, with the roles that it admits."""

from dataclasses import dataclass

OWNER = ("owner",)
EDITORS = (*OWNER, "editor")
MEMBERS = (*EDITORS, "member")
VIEWERS = (*MEMBERS, "removed_member", "non_member")
ALL_ROLES = (*VIEWERS, "signed_out")


@dataclass(frozen=True)
class Route:
    """`path` and the text values of `body` take placeholders from the scenario."""

    allowed_roles: tuple
    method: str
    path: str
    body: dict | None = None

    def __str__(self):
        return f"{self.method} {self.path}"


SHOOT_ID = {"shoot_id": "{shoot_id}"}
DAY_COPY = {"source_date": "{date}", "target_date": "{end_date}"}
NEW_DOCUMENT = {**SHOOT_ID, "file_id": "{file_id}", "name": "Permit", "category": "pdf"}

ROUTES = [
    Route(VIEWERS, "GET", "/shoots/{shoot_id}"),
    Route(OWNER, "PATCH", "/shoots/{shoot_id}", {}),
    Route(OWNER, "POST", "/shoots/{shoot_id}/publish"),
    Route(OWNER, "POST", "/shoots/{shoot_id}/wrap"),
    Route(OWNER, "POST", "/shoots/{shoot_id}/archive"),
    Route(VIEWERS, "GET", "/shoots/{shoot_id}/positions"),
    Route(OWNER, "POST", "/positions", {**SHOOT_ID, "trade": "grip", "title": "Grip"}),
    Route(OWNER, "PATCH", "/positions/{position_id}", {}),
    Route(OWNER, "POST", "/positions/{position_id}/close"),
    Route(OWNER, "POST", "/positions/{position_id}/reopen"),
    Route(OWNER, "GET", "/positions/{position_id}/applications"),
    Route(OWNER, "POST", "/applications/{application_id}/accept"),
    Route(OWNER, "POST", "/applications/{application_id}/reject"),
    Route(MEMBERS, "GET", "/shoots/{shoot_id}/members"),
    Route(EDITORS, "GET", "/shoots/{shoot_id}/members.xlsx"),
    Route(OWNER, "PATCH", "/shoots/{shoot_id}/members/{member_id}", {"is_editor": True}),
    Route(OWNER, "DELETE", "/shoots/{shoot_id}/members/{member_id}"),
    Route(OWNER, "GET", "/shoots/{shoot_id}/invite"),
    Route(OWNER, "POST", "/invites", SHOOT_ID),
    Route(OWNER, "DELETE", "/invites/{token}"),
    Route(OWNER, "POST", "/users/{invitee_id}/invites", SHOOT_ID),
    Route(MEMBERS, "GET", "/shoots/{shoot_id}/schedule"),
    Route(MEMBERS, "GET", "/shoots/{shoot_id}/schedule/calendar"),
    Route(MEMBERS, "POST", "/shoots/{shoot_id}/schedule/calendar-links"),
    Route(EDITORS, "POST", "/shoots/{shoot_id}/schedule/copy-day", DAY_COPY),
    Route(EDITORS, "POST", "/schedule-entries", {**SHOOT_ID, "date": "{date}"}),
    Route(EDITORS, "PATCH", "/schedule-entries/{entry_id}", {"version": 1}),
    Route(EDITORS, "DELETE", "/schedule-entries/{entry_id}"),
    Route(MEMBERS, "GET", "/shoots/{shoot_id}/calls"),
    Route(MEMBERS, "POST", "/shoots/{shoot_id}/calls/{date}/confirm", {"call_time": "08:00"}),
    Route(EDITORS, "GET", "/shoots/{shoot_id}/calls/{date}/roster"),
    Route(EDITORS, "POST", "/shoots/{shoot_id}/calls/{date}/send"),
    Route(EDITORS, "POST", "/shoots/{shoot_id}/calls/{date}/remind"),
    Route(MEMBERS, "GET", "/shoots/{shoot_id}/call-sheets/{date}"),
    Route(EDITORS, "POST", "/shoots/{shoot_id}/call-sheets", {"date": "{date}"}),
    Route(MEMBERS, "GET", "/shoots/{shoot_id}/documents"),
    Route(EDITORS, "POST", "/documents", NEW_DOCUMENT),
    Route(OWNER, "DELETE", "/documents/{document_id}"),
    Route(MEMBERS, "GET", "/documents/{document_id}/original"),
    Route(MEMBERS, "GET", "/documents/{document_id}/preview"),
    Route(MEMBERS, "GET", "/documents/{document_id}/thumbnail"),
]
