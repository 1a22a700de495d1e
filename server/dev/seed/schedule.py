from dev.seed.context import SeedContext


async def seed_schedule(context: SeedContext) -> None:
    """TODO: not implemented."""
