"""`python -m training`: rewrites the weight tables in `markwell/safety/data/weights/`."""

import json

import click

from markwell.safety import gate_wording
from markwell.safety.weights import WEIGHTS_DIRECTORY
from training.emergency_examples import build_emergency_examples
from training.fitting import fit_weights
from training.gate_examples import build_gate_examples


@click.command()
def write_weight_tables() -> None:
    examples_by_table = {gate_wording.TABLE_NAME: build_gate_examples()}
    examples_by_table.update(build_emergency_examples().items())
    for table_name, examples in examples_by_table.items():
        weights = fit_weights(examples)
        content = json.dumps(weights, indent=0, sort_keys=True)
        (WEIGHTS_DIRECTORY / f"{table_name}.json").write_text(f"{content}\n", encoding="utf-8")
        click.echo(f"{table_name}: {len(weights)} weights from {len(examples)} examples")


if __name__ == "__main__":
    write_weight_tables()
