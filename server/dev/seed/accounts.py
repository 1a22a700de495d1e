from dev.seed.context import SeedContext


async def seed_accounts(context: SeedContext) -> None:
    """TODO: not implemented."""
