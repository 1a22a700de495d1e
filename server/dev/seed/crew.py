from dev.seed.context import SeedContext


async def seed_crew(context: SeedContext) -> None:
    """TODO: not implemented."""
