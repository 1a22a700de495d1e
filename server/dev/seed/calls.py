from dev.seed.context import SeedContext


async def seed_calls(context: SeedContext) -> None:
    """TODO: not implemented."""
