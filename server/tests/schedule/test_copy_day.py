import asyncio
from uuid import uuid4

from tests.support.schedule import create_entry, list_entries


async def copy_day(editor, shoot, **overrides):
    body = {"source_date": shoot["start_date"], "target_date": shoot["end_date"], **overrides}
    return await editor.post(f"/shoots/{shoot['id']}/schedule/copy-day", json=body)


async def test_copy_differs_only_in_id_and_date(editor, member, shoot):
    await create_entry(
        editor, shoot, call_time="01:00", is_next_day=True, note="Storm", member_ids=[member.id]
    )

    await copy_day(editor, shoot)

    source, copy = await list_entries(editor, shoot)
    assert copy == {**source, "id": copy["id"], "date": shoot["end_date"]}


async def test_copy_keeps_entries_of_target_date(owner, shoot):
    await create_entry(owner, shoot)
    target_entry = await create_entry(owner, shoot, date=shoot["end_date"])

    (await copy_day(owner, shoot)).raise_for_status()

    assert target_entry in await list_entries(owner, shoot)


async def test_concurrent_copies_with_same_id_copy_once(owner, shoot):
    await create_entry(owner, shoot)
    copy_id = str(uuid4())

    responses = await asyncio.gather(*(copy_day(owner, shoot, id=copy_id) for _ in range(3)))

    assert [response.status_code for response in responses] == [204] * 3
    assert len(await list_entries(owner, shoot)) == 2


async def test_same_id_copies_again_to_another_date(owner, shoot):
    await create_entry(owner, shoot)
    copy_id = str(uuid4())
    await copy_day(owner, shoot, id=copy_id)

    await copy_day(owner, shoot, id=copy_id, target_date="2090-05-01")

    assert (await list_entries(owner, shoot))[-1]["date"] == "2090-05-01"


async def test_copy_fails_when_dates_are_equal(owner, shoot):
    await create_entry(owner, shoot)

    response = await copy_day(owner, shoot, target_date=shoot["start_date"])

    assert response.json()["fields"] == {"target_date": "Choose another day to copy to."}


async def test_copy_fails_when_source_date_has_no_entries(owner, shoot):
    assert (await copy_day(owner, shoot)).json()["code"] == "schedule_day_empty"


async def test_statement_count_is_independent_of_entry_count(owner, member, shoot, sql_statements):
    statement_counts = []
    for _ in range(2):
        await create_entry(owner, shoot, member_ids=[owner.id, member.id])
        sql_statements.clear()
        (await copy_day(owner, shoot)).raise_for_status()
        statement_counts.append(len(sql_statements))

    assert statement_counts[0] == statement_counts[1]
