"""Covers the lists whose feature tests do not count statements."""

from tests.support.positions import create_application, create_position
from tests.support.profiles import follow_user, insert_block
from tests.support.schedule import create_entry
from tests.support.shoots import add_member, create_shoot
from tests.support.users import create_user

PATH_TEMPLATES = [
    "/applications",
    "/notifications",
    "/positions/{position[id]}/applications",
    "/shoots",
    "/shoots/{shoot[id]}/positions",
    "/shoots/{shoot[id]}/schedule",
    "/users/me/blocks",
    "/users/{owner.id}/following",
    "/users/{user.id}/invitable-shoots",
]


async def extend_every_list(app, owner, shoot, position):
    peer, member = await create_user(app), await add_member(app, shoot)
    await create_shoot(owner)
    await create_position(owner, shoot)
    await create_entry(owner, shoot, member_ids=[member.id])
    await create_application(peer, position)
    await create_application(owner, await create_position(peer, await create_shoot(peer)))
    await follow_user(owner, peer)
    await insert_block(app, owner, await create_user(app))


async def test_statement_count_is_independent_of_row_count(
    app, owner, user, shoot, position, sql_statements
):
    async def count_rows_and_statements():
        row_counts, statement_counts = {}, {}
        for template in PATH_TEMPLATES:
            path = template.format(owner=owner, user=user, shoot=shoot, position=position)
            sql_statements.clear()
            row_counts[template] = len((await owner.get(path)).raise_for_status().json()["items"])
            statement_counts[template] = len(sql_statements)
        return row_counts, statement_counts

    await extend_every_list(app, owner, shoot, position)
    initial_row_counts, initial_statement_counts = await count_rows_and_statements()

    await extend_every_list(app, owner, shoot, position)
    row_counts, statement_counts = await count_rows_and_statements()

    assert [path for path in row_counts if row_counts[path] <= initial_row_counts[path]] == []
    assert statement_counts == initial_statement_counts
