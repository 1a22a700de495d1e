from sqlalchemy import text


async def test_repeated_statement_is_not_prepared(app):
    statement = text("SELECT count(*) FROM pg_prepared_statements")

    async with app.state.session_factory() as session:
        prepared_counts = [await session.scalar(statement) for _ in range(10)]

    assert set(prepared_counts) == {0}


async def test_foreign_key_checks_can_reuse_their_plans(app):
    async with app.state.session_factory() as session:
        assert await session.scalar(text("SHOW plan_cache_mode")) == "auto"
