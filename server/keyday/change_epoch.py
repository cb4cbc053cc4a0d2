"""Run after restoring a backup, so that every phone sends what the server lacks."""

import argparse
from contextlib import closing

from keyday.resources import Resources
from keyday.services import recovery
from keyday.settings import Settings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--end-sessions",
        action="store_true",
        help="sign every phone out, including those whose session was revoked after the backup",
    )
    arguments = parser.parse_args()
    with closing(Resources(Settings())) as resources:
        account_count = recovery.recover_all_accounts(resources, arguments.end_sessions)
    print(f"Changed the epoch of {account_count} account(s).")
