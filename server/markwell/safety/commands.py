"""Operator commands: `flask safety evaluate`."""

import json
from typing import TextIO

import click
from flask import Blueprint

from markwell.safety.evaluation import CLASSIFIERS, CaseFileError, evaluate_cases, parse_cases

blueprint = Blueprint("safety", __name__, cli_group="safety")
blueprint.cli.help = "Measure the review gate and emergency detection."


@blueprint.cli.command("evaluate", with_appcontext=False)
@click.argument("classifier_name", type=click.Choice(list(CLASSIFIERS)))
@click.argument("file", type=click.File(encoding="utf-8-sig"))
def evaluate_classifier(classifier_name: str, file: TextIO) -> None:
    """Print the recall, false positive rate and misclassified cases for a JSON Lines FILE."""
    classifier = CLASSIFIERS[classifier_name]
    try:
        cases = parse_cases(file, classifier)
    except (CaseFileError, UnicodeDecodeError) as error:
        raise click.ClickException(f"{file.name}: {error}") from error
    click.echo(json.dumps(evaluate_cases(cases, classifier), indent=2))
