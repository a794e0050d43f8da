"""The command line interface: `python -m enxuto COMMAND`."""

import logging

import typer

from enxuto import job_commands
from enxuto.drying.command import run_drying_simulation
from enxuto.spots.command import run_spot_import

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(job_commands.cli)
cli.command("import-spots")(run_spot_import)
cli.command("simulate-drying")(run_drying_simulation)


@cli.callback(help="Jobs and tools of the Enxuto server.")
def configure_logging() -> None:
    logging.basicConfig(level=logging.WARNING, format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("enxuto").setLevel(logging.INFO)


if __name__ == "__main__":
    cli()
