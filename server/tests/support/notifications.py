async def list_notifications(user, notification_type):
    """Return the user's notifications of one type, newest first."""
    items = (await user.get("/notifications", params={"limit": 100})).json()["items"]
    return [item for item in items if item["type"] == notification_type]
