import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

# Two threads bound the memory of concurrent image decoding and leave CPU for the event loop.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="cpu-bound")


async def run_cpu_bound(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    """Run `function` (hashing, image decoding, PDF rendering) outside the event loop."""
    return await asyncio.get_running_loop().run_in_executor(_executor, function, *arguments)
