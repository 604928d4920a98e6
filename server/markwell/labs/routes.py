"""The partner lab's results webhook, and members' imports."""

from apiflask import APIBlueprint

from markwell.labs.commands import print_parsed_file

blueprint = APIBlueprint("labs", __name__, cli_group="labs")
blueprint.cli.add_command(print_parsed_file)
