from dev.seed.context import SeedContext


async def seed_hiring(context: SeedContext) -> None:
    """TODO: not implemented."""
