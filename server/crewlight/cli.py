"""Moderation commands for the operator: `python -m crewlight.cli --help`."""

import argparse
import asyncio
import sys
import textwrap
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewlight.core.database import create_engine, create_session_factory
from crewlight.core.errors import ApiError
from crewlight.core.models import load_metadata
from crewlight.moderation.models import Report
from crewlight.moderation.reports import list_latest_reports
from crewlight.workflows.enforcement import set_account_suspended, set_shoot_hidden


def _format_report(report: Report) -> str:
    lines = [
        f"{report.created_at:%Y-%m-%d %H:%M} UTC  {report.reason}  "
        f"{report.target_type} {report.target_name!r}"
    ]
    identifiers = {
        "target_id": report.target_id,
        "account_id": report.author_id,
        "shoot_id": report.shoot_id,
        "reporter_id": report.reporter_id,
    }
    lines += [f"  {name:<12} {value}" for name, value in identifiers.items() if value]
    if report.details:
        # The prefix keeps a reporter's text distinguishable from the lines above.
        lines.append(textwrap.indent(report.details, "  > "))
    return "\n".join(lines)


async def _list_reports(session: AsyncSession, arguments: argparse.Namespace) -> str:
    reports = await list_latest_reports(session, arguments.limit)
    return "\n\n".join(map(_format_report, reports)) or "No reports."


async def _update_account(session: AsyncSession, arguments: argparse.Namespace) -> str:
    account = await set_account_suspended(
        session, arguments.account_id, is_suspended=arguments.is_suspended
    )
    return f"Account {account.email} is {'suspended' if account.is_suspended else 'active'}."


async def _update_shoot(session: AsyncSession, arguments: argparse.Namespace) -> str:
    shoot = await set_shoot_hidden(session, arguments.shoot_id, is_hidden=arguments.is_hidden)
    if shoot.is_hidden and not arguments.is_hidden:
        return f"Shoot {shoot.title!r} stays hidden while account {shoot.owner_id} is suspended."
    return f"Shoot {shoot.title!r} is {'hidden' if shoot.is_hidden else 'not hidden'}."


def _parse_limit(text: str) -> int:
    if not text.isdecimal() or int(text) < 1:
        raise argparse.ArgumentTypeError(f"expected a positive integer, got {text!r}")
    return int(text)


def _build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m crewlight.cli")
    commands = parser.add_subparsers(metavar="command", required=True)

    command = commands.add_parser("list-reports", help="print reports, newest first")
    command.add_argument("--limit", type=_parse_limit, default=50, help="default: %(default)s")
    command.set_defaults(handler=_list_reports)

    for name, is_suspended, help_text in (
        ("suspend-account", True, "end its sessions, refuse its logins and hide its shoots"),
        ("unsuspend-account", False, "undo suspend-account"),
    ):
        command = commands.add_parser(name, help=help_text)
        command.add_argument("account_id", type=UUID)
        command.set_defaults(handler=_update_account, is_suspended=is_suspended)

    for name, is_hidden, help_text in (
        ("hide-shoot", True, "remove its listings and public page; its crew keeps access"),
        ("unhide-shoot", False, "undo hide-shoot"),
    ):
        command = commands.add_parser(name, help=help_text)
        command.add_argument("shoot_id", type=UUID)
        command.set_defaults(handler=_update_shoot, is_hidden=is_hidden)
    return parser


async def _run_command(arguments: argparse.Namespace) -> str:
    load_metadata()
    engine = create_engine()
    try:
        async with create_session_factory(engine).begin() as session:
            output: str = await arguments.handler(session, arguments)
            return output
    finally:
        await engine.dispose()


def main(argv: Sequence[str] | None = None) -> None:
    arguments = _build_parser().parse_args(argv)
    try:
        print(asyncio.run(_run_command(arguments)))
    except ApiError as error:
        sys.exit(f"error: {error.code}")


if __name__ == "__main__":
    main()
